import { createTestServices, flushPromises } from '../../test/createTestServices';
import { START_TIME_MS } from '../../test/fakes/clock';
import {
  createCustomLoad,
  createHandloadSeed,
  createManualConditions,
  createObservation,
} from '../../test/fakes/records';
import { openStore } from './store';

async function startStore(settings = {}) {
  const services = await createTestServices({ ...createHandloadSeed(), settings });
  const store = await openStore(services);
  await flushPromises();
  return { ...services, commands: store.commands };
}

test('publishes at the start and at each foreground', async () => {
  const { widget, system } = await startStore();
  system.emitForeground();
  await flushPromises();
  expect(widget.payloads).toHaveLength(2);
});

test('publishes new figures after an edit of the custom load', async () => {
  const { widget, commands } = await startStore();
  await commands.saveCustomLoad('load-1', createCustomLoad({ mvFps: 2400 }));
  await flushPromises();
  expect(widget.payloads.at(-1).card.rows).not.toEqual(widget.payloads[0].card.rows);
});

test('does not publish a change that leaves the card alone', async () => {
  const { widget, commands } = await startStore();
  await commands.saveCustomLoad('load-2', createCustomLoad());
  await flushPromises();
  expect(widget.payloads).toHaveLength(1);
});

test('updates the fallback when manual values change under local ones', async () => {
  const { widget, commands } = await startStore({
    isLookupEnabled: true,
    observation: createObservation(START_TIME_MS),
  });
  await commands.updateSettings({ manualConditions: createManualConditions() });
  await flushPromises();
  expect(widget.payloads.at(-1).fallback.card.conditionsText).toMatch('Manual: 8000 ft');
});

test.each([
  ['rejects', () => Promise.reject(new Error('No app group'))],
  ['never settles', () => new Promise(() => {})],
])('a publication that %s does not block a save', async (_behaviour, publish) => {
  const { widget, commands } = await startStore();
  widget.publish = publish;
  await commands.updateRifle('rifle-1', { zeroRangeYd: 150 });
  expect((await commands.updateRifle('rifle-1', { zeroRangeYd: 200 })).ok).toBe(true);
});
