import { START_TIME_MS } from '../../../test/fakes/clock';
import { createManualConditions, createObservation } from '../../../test/fakes/records';
import { MS_PER_HOUR } from '../time';
import { UNIT_SYSTEMS } from '../units/units';
import { resolveConditions } from './conditions';
import {
  createManualConditionsDraft,
  createManualConditionsFormSchema,
} from './manualConditionsForm';

describe('resolveConditions', () => {
  const SOURCES = {
    isLookupEnabled: true,
    observation: createObservation(START_TIME_MS),
    manualConditions: createManualConditions(),
  };

  test.each([
    ['an observation under 6 h old', {}, 6 * MS_PER_HOUR - 1, 'local'],
    ['an observation 6 h old', {}, 6 * MS_PER_HOUR, 'manual'],
    ['an observation from the future', {}, -1, 'manual'],
    ['the lookup off', { isLookupEnabled: false }, 0, 'manual'],
    ['no values', { observation: null, manualConditions: null }, 0, 'standard'],
  ])('picks the source for %s', (_case, changes, ageMs, expectedSource) => {
    expect(resolveConditions({ ...SOURCES, ...changes }, START_TIME_MS + ageMs).source).toBe(
      expectedSource,
    );
  });
});

describe('the manual form', () => {
  function findError(pressureKind, textsByKey) {
    const draft = { ...createManualConditionsDraft(null, UNIT_SYSTEMS.yd), pressureKind };
    for (const [key, text] of Object.entries({ tempF: '30', ...textsByKey }))
      draft[key] = { ...draft[key], text };
    const schema = createManualConditionsFormSchema(UNIT_SYSTEMS.yd, () =>
      new Date().toISOString(),
    );
    return schema.safeParse(draft).error?.issues[0].message;
  }

  test.each([
    [
      'a sea-level figure typed as a station pressure',
      'station',
      { altitudeFt: '8000', pressureInHg: '29.92' },
      /sea-level figure/,
    ],
    [
      'a station pressure typed as a sea-level figure',
      'seaLevel',
      { altitudeFt: '8000', pressureInHg: '22.22' },
      /choose “Barometer”/,
    ],
    [
      'a station pressure at the wrong altitude',
      'station',
      { altitudeFt: '2400', pressureInHg: '22.22' },
      /Check the altitude/,
    ],
    ['a station pressure out of range', 'station', { pressureInHg: '15' }, /16 to 32 inHg/],
    ['neither altitude nor pressure', 'station', {}, /Altitude must be/],
    [
      'a sea-level pressure without an altitude',
      'seaLevel',
      { pressureInHg: '30' },
      /Altitude must be/,
    ],
    ['a temperature out of range', 'seaLevel', { tempF: '-61', altitudeFt: '0' }, /−60 to 130 °F/],
  ])('refuses %s', (_case, pressureKind, texts, expectedMessage) => {
    expect(findError(pressureKind, texts)).toMatch(expectedMessage);
  });
});
