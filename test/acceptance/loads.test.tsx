import { screen } from '@testing-library/react-native';

import { createCustomLoad, createHandloadSeed, createRifle } from '../fakes/records';
import {
  chooseOption,
  editRifle,
  fillFields,
  listRowSentences,
  openRifleForm,
  pressControl,
  readStoredData,
  readStoredRifle,
  renderApp,
} from '../renderApp';

const SPARE_LOAD_SEED = { rifles: [createRifle()], customLoads: [createCustomLoad()] };

async function openPicker() {
  await openRifleForm();
  await pressControl(/\d+ gr/);
}

const listLoadNames = () =>
  screen.getAllByRole('button', { name: /BC \d/ }).map((row) => row.props.accessibilityLabel);

describe('the picker', () => {
  test('lists the cartridges of the user’s rifles first', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openPicker();
    expect(screen.getAllByText(/^(6\.5 Creedmoor|\.17 HMR)$/)[0]).toHaveTextContent(
      '6.5 Creedmoor',
    );
  });

  test('shows what tells a load from its near-twins', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openPicker();
    await fillFields({ 'Search loads': '6.5 creed 143 eldx' });
    expect(listLoadNames()).toContain(
      '6.5 Creedmoor · Hornady 143 gr Precision Hunter ELD-X. 2700 fps · BC 0.314 G7 · 24 in barrel',
    );
  });

  test('filters a cartridge’s loads by maker', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openPicker();
    await pressControl('6.5 Creedmoor');
    await pressControl('Makers');
    await chooseOption(/^Berger/);
    expect(new Set(listLoadNames().map((name) => name.split(' ')[3]))).toEqual(new Set(['Berger']));
  });

  test('says when nothing matches', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openPicker();
    await fillFields({ 'Search loads': 'zzz' });
    expect(screen.getByText('No load matches')).toBeOnTheScreen();
  });
});

describe('a custom load', () => {
  test('is found by search and reused', async () => {
    const services = await renderApp(SPARE_LOAD_SEED);
    await editRifle(async () => {
      await pressControl(/\d+ gr/);
      await fillFields({ 'Search loads': 'handload' });
      await pressControl(/^\.308 handload/);
    });
    expect((await readStoredRifle(services)).loadRef).toEqual({ kind: 'custom', id: 'load-1' });
  });

  test('changes the card when it is edited', async () => {
    await renderApp(createHandloadSeed());
    const previousRows = listRowSentences();
    await editRifle(async () => {
      await pressControl(/\d+ gr/);
      await pressControl(/^My loads/);
      await pressControl('Edit .308 handload');
      await fillFields({ Chronographed: '2,550' });
      await pressControl('Save load');
      await pressControl(/^\.308 handload/);
    });
    expect(screen.getByText(/2550 fps measured/)).toBeOnTheScreen();
    expect(listRowSentences()).not.toEqual(previousRows);
  });

  test('is deleted when no rifle uses it', async () => {
    const services = await renderApp(SPARE_LOAD_SEED);
    await openPicker();
    await pressControl(/^My loads/);
    await pressControl('Delete .308 handload');
    await pressControl('Delete');
    expect((await readStoredData(services)).customLoads).toEqual([]);
  });

  test('in use is not deleted, and the message names the rifle', async () => {
    await renderApp(createHandloadSeed());
    await openPicker();
    await pressControl(/^My loads/);
    await pressControl('Delete .308 handload');
    expect(screen.getByText(/used by “Tikka T3x”/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('with a high G7 BC gets a note', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openPicker();
    await pressControl('Enter my own');
    await fillFields({ BC: '.46' });
    await chooseOption('G7');
    expect(screen.getByText(/Is this the G1 figure\?/)).toBeOnTheScreen();
  });

  async function deriveBc(textsByLabel, distanceUnit = 'yd') {
    await openPicker();
    await pressControl('Enter my own');
    await chooseOption('G7');
    await pressControl('No BC on the box?');
    await fillFields(textsByLabel);
    await chooseOption(distanceUnit);
    await pressControl('Work out BC');
  }

  // Reference case typical-01: BC 0.243 G7 at 2600 fps has 1912.6 fps at 400 yd.
  test.each([
    ['yd', { 'At the muzzle': '2600', Distance: '400', 'At that distance': '1913' }],
    ['m', { 'At the muzzle': '792,5', Distance: '365,8', 'At that distance': '583' }],
  ])('gets its BC from two velocities, in %s', async (distanceUnit, texts) => {
    await renderApp({ rifles: [createRifle()], settings: { distanceUnit } });
    await deriveBc(texts, distanceUnit);
    expect(screen.getByLabelText('BC')).toHaveDisplayValue('0.243');
    expect(screen.getByLabelText('Muzzle velocity')).toHaveDisplayValue(texts['At the muzzle']);
  });

  test('gets no BC from a velocity that rises', async () => {
    await renderApp({ rifles: [createRifle()] });
    await deriveBc({ 'At the muzzle': '2600', 'At that distance': '2700' });
    expect(screen.getByRole('alert')).toHaveTextContent(/slower downrange/);
  });
});
