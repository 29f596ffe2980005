import * as fc from 'fast-check';

import {
  customLoadArbitrary,
  PROPERTY_OPTIONS,
  rifleValuesArbitrary,
  userDataArbitrary,
} from '../../test/arbitraries';
import { createCard } from '../../test/createCard';
import { createTestServices, flushPromises } from '../../test/createTestServices';
import { START_TIME_MS } from '../../test/fakes/clock';
import {
  createCustomLoad,
  createManualConditions,
  createObservation,
  createRifle,
} from '../../test/fakes/records';
import { createDefaultSettings } from '../domain/data/userData';
import { findLoad } from '../domain/loads/library';
import { formatWidgetCard } from '../domain/widget/payload';
import { loadUserData } from '../storage/userDataStorage';
import { openStore } from './store';

const readStoredData = ({ databaseFile }) =>
  loadUserData(databaseFile.database, createDefaultSettings('yd'));

/** Makes the statement with this index, counted from now, fail once. */
function failStatement({ databaseFile: { database } }, failingIndex) {
  let index = 0;
  database.onStatement = (sql) => {
    if (index++ === failingIndex) throw new Error(`Injected failure of: ${sql}`);
  };
}

function stopFailing({ databaseFile }) {
  databaseFile.database.onStatement = () => {};
}

describe('a failure at each statement', () => {
  const SEED = {
    rifles: [createRifle(), createRifle({ id: 'rifle-2', isActive: false })],
    customLoads: [createCustomLoad()],
    settings: { isLookupEnabled: true, observation: createObservation(START_TIME_MS) },
  };
  const BACKUP = {
    distanceUnit: 'm',
    manualConditions: createManualConditions(),
    customLoads: [createCustomLoad({ id: 'load-2' })],
    rifles: [createRifle({ id: 'rifle-3', loadRef: { kind: 'custom', id: 'load-2' } })],
  };

  test.each([
    ['saveRifle', 3, SEED, ['new', createRifle()]],
    ['updateRifle', 3, SEED, ['rifle-1', { zeroRangeYd: 200 }]],
    ['setActiveRifle', 3, SEED, ['rifle-2']],
    ['deleteRifle', 4, SEED, ['rifle-1']],
    ['saveCustomLoad', 3, SEED, ['new', createCustomLoad()]],
    ['deleteCustomLoad', 3, SEED, ['load-1']],
    ['updateSettings', 3, SEED, [{ isLookupEnabled: false }]],
    ['keepObservationAsManual', 3, SEED, []],
    ['restoreBackup', 5, {}, [BACKUP, 'backup']],
  ])(
    'of %s (%d statements) writes nothing',
    async (name, statementCount, seed, commandArguments) => {
      const services = await createTestServices(seed);
      const { commands, snapshots } = await openStore(services);
      const initialData = snapshots.getState().data;

      for (let index = 0; index < statementCount; index++) {
        failStatement(services, index);
        const result = await commands[name](...commandArguments);
        stopFailing(services);
        expect([result.ok, snapshots.getState().data, await readStoredData(services)]).toEqual([
          false,
          initialData,
          initialData,
        ]);
      }

      // The command has no further statement, and works after the failures.
      failStatement(services, statementCount);
      expect((await commands[name](...commandArguments)).ok).toBe(true);
    },
  );

  test('of the first start leaves a database that opens on a retry', async () => {
    const STATEMENT_COUNT = 9;
    for (let index = 0; index < STATEMENT_COUNT; index++) {
      const services = await createTestServices();
      failStatement(services, index);
      await expect(openStore(services)).rejects.toThrow();
      expect((await openStore(services)).snapshots.getState().data.rifles).toEqual([]);
    }
  });
});

test('concurrent commands do not overwrite each other', async () => {
  const services = await createTestServices();
  const { commands } = await openStore(services);
  await Promise.all(['a', 'b', 'c'].map((id) => commands.saveRifle(id, createRifle())));
  expect((await readStoredData(services)).rifles.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('a random sequence of commands and failures keeps the invariants', async () => {
  const rifleId = fc.constantFrom('rifle-0', 'rifle-1', 'rifle-2');
  const loadId = fc.constantFrom('load-0', 'load-1');
  const createCall = (name, ...argumentArbitraries) =>
    fc.tuple(fc.constant(name), ...argumentArbitraries);
  const backupArbitrary = userDataArbitrary.map(({ settings, ...records }) => ({
    ...records,
    ...settings,
  }));
  const callArbitrary = fc.oneof(
    { weight: 3, arbitrary: createCall('saveRifle', rifleId, rifleValuesArbitrary) },
    createCall('setActiveRifle', rifleId),
    createCall('deleteRifle', rifleId),
    { weight: 2, arbitrary: createCall('saveCustomLoad', loadId, customLoadArbitrary) },
    createCall('deleteCustomLoad', loadId),
    createCall(
      'updateSettings',
      fc.record({ distanceUnit: fc.constantFrom('yd', 'm'), isLookupEnabled: fc.boolean() }),
    ),
    createCall('keepObservationAsManual'),
    createCall('restoreBackup', backupArbitrary, fc.constantFrom('phone', 'backup')),
  );
  const stepArbitrary = fc.record({ call: callArbitrary, failingIndex: fc.nat(15) });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      const services = await createTestServices();
      const { commands, snapshots } = await openStore(services);
      for (const {
        call: [name, ...commandArguments],
        failingIndex,
      } of steps) {
        failStatement(services, failingIndex);
        await commands[name](...commandArguments);
        await flushPromises();
        stopFailing(services);

        const stored = await readStoredData(services);
        const expectedCard = createCard(stored);
        expect(snapshots.getState().data).toEqual(stored);
        expect(stored.rifles.filter(({ isActive }) => isActive)).toHaveLength(
          Math.min(1, stored.rifles.length),
        );
        expect(
          stored.rifles.filter(({ loadRef }) => !findLoad(loadRef, stored.customLoads)),
        ).toEqual([]);
        expect(services.widget.payloads.at(-1).card).toEqual(
          expectedCard ? formatWidgetCard(expectedCard) : undefined,
        );
      }
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});
