import { screen, within } from '@testing-library/react-native';

import { CALIBRATION, createRifle } from '../fakes/records';
import {
  chooseOption,
  dragLine,
  editRifle,
  fillFields,
  getCardRow,
  getPointBlankFarLimit,
  listRowSentences,
  openRifleForm,
  openTab,
  pickFactoryLoad,
  pressControl,
  readStoredData,
  readStoredRifle,
  renderApp,
} from '../renderApp';

// The product's acceptance checks. The twelfth, the widget, is in widgets.test.tsx.

test('1. a fresh install shows the empty card and holds no data', async () => {
  const services = await renderApp();

  expect(screen.getByText('Add a rifle to build your card')).toBeOnTheScreen();
  expect(await readStoredData(services)).toMatchObject({ rifles: [], customLoads: [] });
});

test('2. a factory load gives a card that is zero at 100 yd, under a point-blank range', async () => {
  await renderApp();

  await pressControl('Add a rifle');
  await pickFactoryLoad('30-06 core lokt 180', /Core-Lokt Pointed Soft Point/);
  await fillFields({ 'Sight height': '1.5', 'Zero range': '100', 'Click value': '0.25' });
  await pressControl('Save rifle');

  expect(getCardRow(100)).toHaveAccessibleName(/path 0\.0 inches; dial 0 clicks/);
  expect(getPointBlankFarLimit()).toBeGreaterThan(100);
});

test('3. a custom load replaces the factory load, and the card recomputes', async () => {
  await renderApp({ rifles: [createRifle()] });
  const previousRows = listRowSentences();

  await editRifle(async () => {
    await pressControl(/Precision Hunter/);
    await pressControl('Enter my own');
    await fillFields({ BC: '0.5', 'Muzzle velocity': '2800' });
    await chooseOption('G7');
    await pressControl('Save load');
  });

  expect(screen.getByText('6.5 Creedmoor, 143 gr · 2800 fps from the box')).toBeOnTheScreen();
  expect(listRowSentences()).not.toEqual(previousRows);
});

test('4. a muzzle velocity of 6000 shows an error and blocks the save', async () => {
  const services = await renderApp({ rifles: [createRifle()] });

  await openRifleForm();
  await fillFields({ 'Muzzle velocity': '6000' });
  await pressControl('Save rifle');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Muzzle velocity must be a number from 800 to 4500 fps.',
  );
  expect((await readStoredRifle(services)).measuredMvFps).toBeNull();
});

test('5. rows from 850 yd are tagged REFERENCE, and 800 yd is not', async () => {
  await renderApp({ rifles: [createRifle({ rangeEnd: 1000 })] });

  await pressControl('Farther');
  await pressControl('Farther');

  const hasTag = (range) => within(getCardRow(range)).queryByText('REFERENCE') !== null;
  expect([800, 850, 900, 950, 1000].map(hasTag)).toEqual([false, true, true, true, true]);
});

test('6. a card end of 1600 yd is refused with the maximum of 1500', async () => {
  await renderApp({ rifles: [createRifle()] });

  await openRifleForm();
  await fillFields({ End: '1600' });
  await pressControl('Save rifle');

  expect(screen.getByRole('alert')).toHaveTextContent(/to 1500 yd/);
});

test('7. switching to MRAD with 0.1 clicks recomputes the dial', async () => {
  await renderApp({ rifles: [createRifle({ sightHeightIn: 1.75, zeroRangeYd: 200 })] });
  // 22.2 in at 400 yd is 5.30 MOA, or 1.54 MRAD.
  expect(getCardRow(400)).toHaveAccessibleName(/22\.2 inches low; dial up 21 clicks, 5\.25 MOA/);

  await editRifle(() => chooseOption('MRAD'));

  expect(getCardRow(400)).toHaveAccessibleName(/22\.2 inches low; dial up 15 clicks, 1\.5 MRAD/);
});

test('8. a 4 in vital zone has a shorter point-blank range than an 8 in zone', async () => {
  await renderApp({ rifles: [createRifle({ vitalZoneIn: 8 })] });
  const previousFarLimit = getPointBlankFarLimit();

  await editRifle(() => fillFields({ 'Vital zone': '4' }));

  expect(getPointBlankFarLimit()).toBeLessThan(previousFarLimit);
});

test('9. offline with the lookup off, the card computes in the standard atmosphere', async () => {
  await renderApp(undefined, ({ weather }) => (weather.response = 'offline'));

  await pressControl('Add a rifle');
  await pickFactoryLoad('6,5 creed eldx', /Hornady 143 gr Precision Hunter/);
  await pressControl('Save rifle');

  expect(getCardRow(400)).toBeOnTheScreen();
  expect(screen.getByText('Standard atmosphere')).toBeOnTheScreen();
});

test('10. a failed lookup without cached values shows the banner and standard figures', async () => {
  await renderApp({ rifles: [createRifle()] });
  const standardRows = listRowSentences();
  await screen.unmount();

  await renderApp(
    { rifles: [createRifle()], settings: { isLookupEnabled: true } },
    ({ weather }) => (weather.response = 'offline'),
  );

  expect(screen.getByText('Conditions unavailable – standard atmosphere')).toBeOnTheScreen();
  expect(listRowSentences()).toEqual(standardRows);
});

test('11. ruler lines 38.1 mm apart give a sight height of 1.50 in', async () => {
  const services = await renderApp({
    rifles: [createRifle({ sightHeightIn: 1 })],
    settings: { calibration: CALIBRATION },
  });

  await openRifleForm();
  await pressControl('Measure');
  await dragLine('Bolt centre', (38.1 - 25.4) * 6);
  await pressControl('Use');

  expect(screen.getByLabelText('Sight height')).toHaveDisplayValue('1.50');
  await pressControl('Save rifle');
  await openTab('Card');
  expect((await readStoredRifle(services)).sightHeightIn).toBe(1.5);
});
