import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, userDataArbitrary } from '../../../test/arbitraries';
import { createCard, METRIC } from '../../../test/createCard';
import {
  createCustomLoad,
  createHandloadSeed,
  createLargeSeed,
  createManualConditions,
  createRifle,
  createUserData,
} from '../../../test/fakes/records';
import { markActiveRifle } from '../data/updates';
import { serializeBackup } from './backupFile';
import { parseBackup } from './parseBackup';
import { applyRestore } from './restore';

function restoreSeed(phoneSeed, backupSeed, choice = 'backup') {
  const backup = parseBackup(serializeBackup(createUserData(backupSeed), new Date())).value;
  return applyRestore(createUserData(phoneSeed), backup, choice);
}

const listCards = (data) =>
  data.rifles.map(({ id }) => createCard({ ...data, rifles: markActiveRifle(data.rifles, id) }));

test('a restore on an empty phone gives identical cards', () => {
  const property = fc.property(userDataArbitrary, (data) => {
    expect(listCards(restoreSeed({}, data).value)).toEqual(listCards(data));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});

test('a second restore changes nothing', () => {
  const restored = restoreSeed(
    { rifles: [createRifle({ id: 'own' })] },
    createHandloadSeed(),
  ).value;
  expect(restoreSeed(restored, createHandloadSeed()).value).toEqual(restored);
});

test('a phone with rifles keeps its active rifle and its settings', () => {
  const phone = createUserData({ rifles: [createRifle({ id: 'own' })] });
  const { value } = restoreSeed(phone, {
    rifles: [createRifle()],
    settings: { ...METRIC, manualConditions: createManualConditions() },
  });
  expect(value.rifles).toMatchObject([
    { id: 'own', isActive: true },
    { id: 'rifle-1', isActive: false },
  ]);
  expect(value.settings).toEqual(phone.settings);
});

test('a restore never turns the lookup on', () => {
  expect(
    restoreSeed({}, { rifles: [createRifle()], settings: { isLookupEnabled: true } }).value.settings
      .isLookupEnabled,
  ).toBe(false);
});

test.each([
  ['phone', 2600],
  ['backup', 2700],
])('the choice "%s" also decides a custom load', (choice, expectedFps) => {
  const { value } = restoreSeed(
    createHandloadSeed(),
    { customLoads: [createCustomLoad({ mvFps: 2700 })] },
    choice,
  );
  expect(value.customLoads[0].mvFps).toBe(expectedFps);
});

test('a backup without an active rifle restores with one', () => {
  expect(
    restoreSeed({}, { rifles: [createRifle({ isActive: false })] }).value.rifles[0].isActive,
  ).toBe(true);
});

test('a result over the rifle limit is refused', () => {
  expect(
    restoreSeed({ rifles: [createRifle({ id: 'own' })] }, createLargeSeed(200, 1)).message,
  ).toMatch('201 rifles');
});
