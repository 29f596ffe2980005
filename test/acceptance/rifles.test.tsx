import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { METRIC, WEAKEST_LOAD } from '../createCard';
import { failAllWrites } from '../createTestServices';
import {
  createHandloadSeed,
  createLargeSeed,
  createManualConditions,
  createRifle,
} from '../fakes/records';
import {
  chooseOption,
  editRifle,
  fillFields,
  getCardRow,
  listRowRanges,
  listRowSentences,
  openRifleForm,
  openTab,
  pickFactoryLoad,
  pressControl,
  readStoredData,
  readStoredRifle,
  renderApp,
  restartApp,
  runAndSettle,
} from '../renderApp';

const TWO_RIFLES = {
  rifles: [
    createRifle({ twistIn: 8 }),
    createRifle({ id: 'rifle-2', name: 'Varmint', isActive: false }),
  ],
};

async function startNewRifle(query = '308 core lokt tipped 150', loadName = /Core-Lokt Tipped/) {
  await pressControl('Add a rifle');
  await pickFactoryLoad(query, loadName);
}

describe('the list', () => {
  test('shows the load, the zero and the twist', async () => {
    await renderApp(TWO_RIFLES);
    await openTab('Rifles');
    expect(screen.getByRole('button', { name: /^Edit Tikka/ })).toHaveAccessibleName(
      /Precision Hunter ELD-X\. 100 yd zero · ¼ MOA · 1:8 in twist/,
    );
  });

  test('sets another rifle active', async () => {
    const services = await renderApp(TWO_RIFLES);
    await openTab('Rifles');
    await chooseOption('Set active: Varmint');
    expect((await readStoredRifle(services)).name).toBe('Varmint');
  });

  test('keeps a rifle whose deletion is cancelled', async () => {
    const services = await renderApp(TWO_RIFLES);
    await openTab('Rifles');
    await pressControl('Delete Tikka T3x');
    await pressControl('Cancel');
    expect((await readStoredData(services)).rifles).toHaveLength(2);
  });

  test('returns to the empty card after the last rifle is deleted', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openTab('Rifles');
    await pressControl('Delete Tikka T3x');
    await pressControl('Delete');
    await openTab('Card');
    expect(screen.getByText('Add a rifle to build your card')).toBeOnTheScreen();
  });

  test('duplicates a rifle and leaves the original', async () => {
    const services = await renderApp(TWO_RIFLES);
    await openTab('Rifles');
    await pressControl('Duplicate Tikka T3x');
    await pressControl('Save rifle');
    const { rifles } = await readStoredData(services);
    expect(rifles).toMatchObject([
      { name: 'Tikka T3x' },
      { name: 'Varmint' },
      { name: 'Tikka T3x 2', twistIn: 8, isActive: true },
    ]);
  });

  test('refuses a 201st rifle before the form opens', async () => {
    await renderApp(createLargeSeed(200, 1));
    await openTab('Rifles');
    await pressControl('Add a rifle');
    expect(screen.getByText(/holds up to 200 rifles/)).toBeOnTheScreen();
  });
});

describe('a new rifle', () => {
  test('survives a restart, named after its cartridge', async () => {
    const services = await renderApp();
    await startNewRifle();
    await pressControl('Save rifle');
    const expectedRows = listRowSentences();

    await restartApp(services);

    expect(screen.getByText('.308 Winchester')).toBeOnTheScreen();
    expect(listRowSentences()).toEqual(expectedRows);
  });

  test('is saved once after a double tap', async () => {
    const services = await renderApp();
    await startNewRifle();
    const saveButton = screen.getByRole('button', { name: 'Save rifle' });
    await runAndSettle(() => [saveButton.props.onClick({}), saveButton.props.onClick({})]);
    expect((await readStoredData(services)).rifles).toHaveLength(1);
  });

  test('with a .22 LR load gets rimfire defaults in its untouched fields', async () => {
    const services = await renderApp();
    await pressControl('Add a rifle');
    await fillFields({ End: '200' });
    await pickFactoryLoad('22lr norma tac', /TAC-22/);
    await pressControl('Save rifle');
    expect(await readStoredRifle(services)).toMatchObject({
      zeroRangeYd: 50,
      vitalZoneIn: 2,
      rangeStart: 25,
      rangeStep: 25,
      rangeEnd: 200,
    });
  });

  test('in a metric region takes decimal commas and metric defaults', async () => {
    const services = await renderApp(
      undefined,
      ({ system }) => (system.getRegionDistanceUnit = () => 'm'),
    );
    await startNewRifle();
    await fillFields({ 'Sight height': '5,08' });
    await pressControl('Save rifle');
    expect(await readStoredRifle(services)).toMatchObject({
      sightHeightIn: 2,
      dialUnit: 'MRAD',
      clickValue: 0.1,
    });
    expect(getCardRow(100)).toHaveAccessibleName(/^100 metres: path 0\.0 centimetres/);
  });
});

describe('the form', () => {
  test('stays open with its values when the write fails', async () => {
    const services = await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await fillFields({ 'Zero range': '200' });
    await failAllWrites(services);
    await pressControl('Save rifle');
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Zero range')).toHaveDisplayValue('200');
  });

  test('keeps its values when the user chooses to keep editing', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await fillFields({ Name: 'Changed' });
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  });

  test('stores nothing when its changes are discarded', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await fillFields({ Name: 'Changed' });
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: /^Edit Tikka T3x/ })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('asks before Android’s back button discards a change', async () => {
      await renderApp({ rifles: [createRifle()] });
      await openRifleForm();
      await fillFields({ Name: 'Changed' });
      await runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  }

  test('shows an error on blur, not while a number is being typed', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await fillFields({ 'Zero range': '2' });
    expect(screen.queryByRole('alert')).toBeNull();
    await runAndSettle(() => screen.getByLabelText('Zero range').props.onBlur());
    expect(screen.getByRole('alert')).toHaveTextContent(/25 to 600 yd/);
  });

  test('clears an error when an edit of another field resolves it', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await fillFields({ Start: '500' });
    await pressControl('Save rifle');
    expect(screen.getByRole('alert')).toHaveTextContent(/end farther out/);
    await fillFields({ Start: '50' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('refuses an unreachable zero', async () => {
    await renderApp(createHandloadSeed({}, WEAKEST_LOAD));
    await openRifleForm();
    await fillFields({ 'Zero range': '600' });
    await pressControl('Save rifle');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be zeroed at 600 yd/);
  });

  test('reopens More to show an error inside it', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await pressControl(/^More/);
    await fillFields({ 'Twist, one turn in': '99' });
    await pressControl(/^More/);
    await pressControl('Save rifle');
    expect(screen.getByRole('alert')).toHaveTextContent(/3 to 40 in/);
  });

  test('sets a common click value in one tap', async () => {
    const services = await renderApp({ rifles: [createRifle()] });
    await editRifle(() => chooseOption('½ MOA'));
    expect((await readStoredRifle(services)).clickValue).toBe(0.5);
  });

  test('takes a measured velocity in m/s, which the card then uses', async () => {
    await renderApp({ rifles: [createRifle()] });
    await editRifle(async () => {
      await fillFields({ 'Muzzle velocity': '800' });
      await chooseOption('m/s');
    });
    expect(screen.getByText(/2625 fps measured/)).toBeOnTheScreen();
  });

  test('clears the measured velocity when the load changes, and says so', async () => {
    await renderApp({ rifles: [createRifle({ measuredMvFps: 2650 })] });
    await openRifleForm();
    await pickFactoryLoad('308 core lokt tipped 150', /Core-Lokt Tipped/);
    expect(screen.getByLabelText('Muzzle velocity')).toHaveDisplayValue('');
    expect(screen.getByText(/measured velocity was cleared.*confirm the zero/)).toBeOnTheScreen();
  });

  test('offers to hide the keyboard while it is open', async () => {
    await renderApp({ rifles: [createRifle()] });
    await openRifleForm();
    await runAndSettle(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }),
    );
    const hideButton = screen.queryByRole('button', { name: 'Hide keyboard' });
    await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(hideButton).not.toBeNull();
  });
});

describe('the optional fields', () => {
  test.each([
    ['yards', {}, '2', /^100 yards: path 2\.0 inches low/],
    ['metres', METRIC, '5', /^100 metres: path 5\.0 centimetres low/],
  ])(
    'put a negative zero offset on the card in %s',
    async (_unit, settings, offsetText, expectedRow) => {
      await renderApp({ rifles: [createRifle()], settings });
      await editRifle(async () => {
        await pressControl(/^More/);
        await fillFields({ 'Zero range': '100', 'Zero offset': offsetText });
        await pressControl('Change the sign of zero offset');
      });
      expect(getCardRow(100)).toHaveAccessibleName(expectedRow);
    },
  );

  test('make a rifle zeroed at sea level shoot high on a mountain', async () => {
    await renderApp({
      rifles: [createRifle({ zeroRangeYd: 400 })],
      settings: { manualConditions: createManualConditions() },
    });
    await editRifle(async () => {
      await pressControl(/^More/);
      await fillFields({ Temperature: '59', Altitude: '0' });
    });
    expect(getCardRow(400)).toHaveAccessibleName(/^400 yards: path 1\.\d inches high/);
  });

  test('take the current conditions as the zero conditions', async () => {
    const services = await renderApp({
      rifles: [createRifle()],
      settings: { manualConditions: createManualConditions() },
    });
    await editRifle(async () => {
      await pressControl(/^More/);
      await pressControl('Use current');
    });
    expect((await readStoredRifle(services)).zeroConditions).toMatchObject({
      tempF: 30,
      altitudeFt: 8000,
      pressureInHg: expect.closeTo(22.22, 2),
    });
  });

  test('store the way of correcting and a minimum in joules', async () => {
    const services = await renderApp({ rifles: [createRifle()], settings: METRIC });
    await editRifle(async () => {
      await pressControl(/^More/);
      await chooseOption('Holdover');
      await fillFields({ 'Minimum energy': '2 000' });
    });
    expect(await readStoredRifle(services)).toMatchObject({
      correctionMode: 'holdover',
      minEnergyFtLb: expect.closeTo(1475.1, 1),
    });
  });
});

describe('a unit switch', () => {
  async function switchUnit(name) {
    await openTab('Settings');
    await chooseOption(name);
  }

  test('and a save, ten times over, leave a metric rifle unchanged', async () => {
    const rifle = createRifle({
      zeroRangeYd: 100 / 0.9144,
      sightHeightIn: 4.5 / 2.54,
      measuredMvFps: 801 / 0.3048,
      rangeEnd: 200,
    });
    const services = await renderApp({ rifles: [rifle], settings: METRIC });
    for (let index = 0; index < 10; index++) {
      await switchUnit(index % 2 === 0 ? 'Yards' : 'Metres');
      await editRifle(() => {});
    }
    expect(await readStoredRifle(services)).toEqual(rifle);
    expect(listRowRanges()).toEqual([100, 150, 200]);
  });

  test('to metres and back keeps a card that ends at 1500 yd', async () => {
    await renderApp({
      rifles: [createRifle({ rangeStart: 1300, rangeStep: 100, rangeEnd: 1500 })],
    });
    await switchUnit('Metres');
    await editRifle(() => fillFields({ 'Vital zone': '20' }));
    expect(listRowRanges()).toEqual([1300, 1371]);

    await switchUnit('Yards');
    await openTab('Card');
    expect(listRowRanges()).toEqual([1300, 1400, 1500]);
  });
});
