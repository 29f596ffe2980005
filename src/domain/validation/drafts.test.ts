import { RIFLE_LIMITS } from '../rifles/rifle';
import { UNITS } from '../units/units';
import { changeDraftUnit, createFieldSchema, createNumberDraft, parseDraft } from './drafts';
import { convertLimits } from './limits';

const createTypedDraft = (text, unit) => ({ text, unit, sourceValue: null });

test('an unedited draft yields its stored value, not its rounded text', () => {
  const draft = createNumberDraft(100, UNITS.metre);
  expect([draft.text, parseDraft(draft, RIFLE_LIMITS.zeroRangeYd)]).toEqual(['91.4', 100]);
});

test('a unit change converts a stored value', () => {
  const draft = changeDraftUnit(
    createNumberDraft(2700, UNITS.feetPerSecond),
    UNITS.metresPerSecond,
  );
  expect(draft).toMatchObject({ text: '823', sourceValue: 2700 });
});

test('a unit change keeps typed digits', () => {
  expect(
    changeDraftUnit(createTypedDraft('820', UNITS.feetPerSecond), UNITS.metresPerSecond).text,
  ).toBe('820');
});

test('an error gives the limits in the user’s unit, rounded inward', () => {
  const schema = createFieldSchema({ name: 'Zero range', limits: RIFLE_LIMITS.zeroRangeYd });
  const { error } = schema.safeParse(createTypedDraft('22.8', UNITS.metre));
  expect(error.issues[0].message).toBe('Zero range must be a number from 22.9 to 548.6 m.');
});

test.each([
  ['sightHeightIn', UNITS.centimetre],
  ['zeroRangeYd', UNITS.metre],
  ['zeroOffsetIn', UNITS.centimetre],
  ['minVelocityFps', UNITS.metresPerSecond],
  ['minEnergyFtLb', UNITS.joule],
])('both stated metric limits of %s are accepted', (key, unit) => {
  const values = Object.values(convertLimits(RIFLE_LIMITS[key], unit));
  expect(
    values.map((value) => parseDraft(createTypedDraft(String(value), unit), RIFLE_LIMITS[key])),
  ).not.toContain(null);
});
