import { screen } from '@testing-library/react-native';

import { CALIBRATION, createRifle } from '../fakes/records';
import { dragLine, fillFields, openRifleForm, pressControl, renderApp } from '../renderApp';

/** An element receives a new props object whenever its component renders. */
async function listRerenderedLabels(labels, action) {
  const readProps = () =>
    labels.map((label) => screen.getByLabelText(label, { includeHiddenElements: true }).props);
  const previousProps = readProps();
  await action();
  return labels.filter((_, index) => readProps()[index] !== previousProps[index]);
}

test('a keystroke re-renders only its own field', async () => {
  await renderApp({ rifles: [createRifle()] });
  await openRifleForm();
  await fillFields({ 'Zero range': '15' });

  const labels = ['Name', 'Sight height', 'Zero range', 'Vital zone', 'End', 'Save rifle'];
  expect(await listRerenderedLabels(labels, () => fillFields({ 'Zero range': '150' }))).toEqual([
    'Zero range',
  ]);
});

test('a drag re-renders neither the step buttons nor the form', async () => {
  await renderApp({ rifles: [createRifle()], settings: { calibration: CALIBRATION } });
  await openRifleForm();
  await pressControl('Measure');

  const labels = ['Bolt centre', 'Move bolt line up', 'Zero range'];
  expect(await listRerenderedLabels(labels, () => dragLine('Bolt centre', 20))).toEqual([
    'Bolt centre',
  ]);
});

test('a key press does not re-render the keypad', async () => {
  await renderApp({ rifles: [createRifle()] });
  await pressControl('Shot');

  expect(await listRerenderedLabels(['7', /^Range:/], () => pressControl('3'))).toEqual([
    /^Range:/,
  ]);
});
