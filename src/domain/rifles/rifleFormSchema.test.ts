import { createRifle } from '../../../test/fakes/records';
import { STANDARD_ATMOSPHERE } from '../../ballistics';
import { UNIT_SYSTEMS } from '../units/units';
import { rifleSchema } from './rifle';
import { createCopyName, createRifleDraft } from './rifleDraft';
import { createRifleFormSchema } from './rifleFormSchema';

function parseForm(
  textsByKey,
  { rifle = createRifle(), units = UNIT_SYSTEMS.yd, fields = {} } = {},
) {
  const draft = { ...createRifleDraft(rifle, units), ...fields };
  for (const [key, text] of Object.entries(textsByKey)) draft[key] = { ...draft[key], text };
  return createRifleFormSchema({
    units,
    customLoads: [],
    atmosphere: STANDARD_ATMOSPHERE,
  }).safeParse(draft);
}

const listErrorKeys = (result) => result.error?.issues.map(({ path }) => path[0]) ?? [];

describe.each([
  ['sightHeightIn', ['0.5', '4'], ['0.49', '4.01', '']],
  ['zeroRangeYd', ['25', '600'], ['24', '601', 'abc']],
  ['clickValue', ['0.05', '1'], ['0.04', '1.1']],
  ['vitalZoneIn', ['2', '20'], ['1.9', '21']],
  ['measuredMvFps', ['800', '4,500', ''], ['799', '4501']],
  ['zeroOffsetIn', ['-10', '10', ''], ['-10.1', '11']],
  ['twistIn', ['3', '40'], ['2', '41']],
  ['minVelocityFps', ['100', '4500'], ['99', '4501']],
  ['minEnergyFtLb', ['1', '10,000'], ['0', '10001']],
  ['rangeStart', ['0'], ['-1', '12.5']],
  ['rangeEnd', ['101', '1500'], ['100', '1501']],
])('%s', (key, validTexts, invalidTexts) => {
  test.each(validTexts)('accepts "%s" as a storable value', (text) => {
    const { data } = parseForm({ [key]: text });
    expect(rifleSchema.safeParse({ ...createRifle(), ...data }).success && data !== undefined).toBe(
      true,
    );
  });

  test.each(invalidTexts)('refuses "%s"', (text) => {
    expect(listErrorKeys(parseForm({ [key]: text }))).toEqual([key]);
  });
});

test('an MRAD click value has its own limits', () => {
  const rifle = createRifle({ dialUnit: 'MRAD', clickValue: 0.1 });
  expect(parseForm({ clickValue: '0.25' }, { rifle }).error.issues[0].message).toMatch(
    '0.01 to 0.2 MRAD',
  );
});

test('61 rows are refused', () => {
  expect(
    parseForm({ rangeStart: '0', rangeEnd: '1476' }, { fields: { rangeStep: 25 } }).error.issues[0]
      .message,
  ).toMatch('61 rows');
});

test('an edited metric end is capped at 1371 m', () => {
  expect(
    parseForm({ rangeEnd: '1372' }, { units: UNIT_SYSTEMS.m }).error.issues[0].message,
  ).toMatch('0 to 1371 m');
});

test('a name over 40 characters is refused', () => {
  expect(listErrorKeys(parseForm({}, { fields: { name: 'N'.repeat(41) } }))).toEqual(['name']);
});

test('a zero temperature needs a zero altitude', () => {
  expect(listErrorKeys(parseForm({ zeroTempF: '70' }))).toEqual(['zeroAltitudeFt']);
});

test('an edit of the zero temperature keeps the measured pressure', () => {
  const zeroConditions = { tempF: 35, pressureInHg: 29.15, humidityPct: 81, altitudeFt: 853.018 };
  const { data } = parseForm({ zeroTempF: '40' }, { rifle: createRifle({ zeroConditions }) });
  expect(data.zeroConditions).toEqual({ ...zeroConditions, tempF: 40 });
});

test('a copy of a 40-character name is unique and within the limit', () => {
  const name = 'N'.repeat(40);
  expect(createCopyName(name, [name, `${'N'.repeat(38)} 2`])).toBe(`${'N'.repeat(38)} 3`);
});
