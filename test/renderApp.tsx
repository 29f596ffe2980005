import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDefaultSettings } from '../src/domain/data/userData';
import { loadUserData } from '../src/storage/userDataStorage';
import { createTestServices, flushPromises } from './createTestServices';

/** The tab navigator updates its state 32 ms after its animation, which the preset ends in 16 ms. */
const TAB_TRANSITION_MS = 70;

/** Runs `action`, then lets every promise and render that it causes finish. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

async function waitForTabTransition() {
  await runAndSettle();
  await runAndSettle(() => sleep(TAB_TRANSITION_MS));
}

async function launchApp(services) {
  await render(<App services={services} />);
  await waitForTabTransition();
}

/** Starts the app on a database that holds `seed`. `configure` sets up the fakes first. */
export async function renderApp(seed = undefined, configure = undefined) {
  const services = await createTestServices(seed);
  services.system.platform = Platform.OS;
  await configure?.(services);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  await screen.unmount();
  await launchApp(services);
}

export function readStoredData(services) {
  return loadUserData(services.databaseFile.database, createDefaultSettings('yd'));
}

export async function readStoredRifle(services) {
  return (await readStoredData(services)).rifles.find((rifle) => rifle.isActive);
}

/** Presses the topmost control with this role and name; a dialog's comes after its screen's. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await runAndSettle();
}

export const chooseOption = (name) => pressControl(name, 'radio');

export async function openTab(name) {
  await fireEvent.press(screen.getAllByText(name).at(-1));
  await waitForTabTransition();
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await runAndSettle();
}

export async function openRifleForm(name = 'Tikka T3x') {
  await openTab('Rifles');
  await pressControl(new RegExp(`^Edit ${name}`));
}

/** Edits the rifle through its form with `edit`, saves, and returns to the card. */
export async function editRifle(edit) {
  await openRifleForm();
  await edit();
  await pressControl('Save rifle');
  await openTab('Card');
}

export async function pickFactoryLoad(query, loadName) {
  await pressControl(/^Choose a load|\d+ gr/);
  await fillFields({ 'Search loads': query });
  await pressControl(loadName);
}

export async function openSetting(name) {
  await openTab('Settings');
  await pressControl(name);
}

export function getCardRow(range) {
  return screen.getByRole('button', { name: new RegExp(`^${range} (yards|metres):`) });
}

/** The sentences that a screen reader speaks for the rows on the current page. */
export function listRowSentences() {
  return screen
    .getAllByRole('button', { name: /^\d+ (yards|metres):/ })
    .map((row) => row.props.accessibilityLabel);
}

export const listRowRanges = () => listRowSentences().map((sentence) => parseInt(sentence, 10));

export function getPointBlankFarLimit() {
  const { accessibilityLabel } = screen.getByRole('button', {
    name: /^Point-blank range \d/,
  }).props;
  return Number(/to (\d+)/.exec(accessibilityLabel)[1]);
}

export async function dragLine(name, distanceDp) {
  const getLine = () => screen.getByRole('slider', { name });
  await fireEvent(getLine(), 'responderGrant', { nativeEvent: { pageY: 400 } });
  await fireEvent(getLine(), 'responderMove', { nativeEvent: { pageY: 400 + distanceDp } });
}
