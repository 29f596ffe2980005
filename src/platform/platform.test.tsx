import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import { printAsync, printToFileAsync } from 'expo-print';
import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { createCard } from '../../test/createCard';
import { START_TIME_MS } from '../../test/fakes/clock';
import { createObservation, createRifle } from '../../test/fakes/records';
import { listTexts } from '../../test/renderWidgets';
import { MS_PER_HOUR } from '../domain/time';
import { buildWidgetPayload } from '../domain/widget/payload';
import { createDeviceServices, registerAndroidWidgetTask } from '.';

// These tests replace the libraries' native sides. They show the adapters' logic, not that the
// native calls are right.
const mockUpdateTimeline = jest.fn();
jest.mock('expo-widgets', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? { createWidget: () => ({ updateTimeline: mockUpdateTimeline }) }
    : jest.requireActual('expo-widgets'),
);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-print');
jest.mock('expo-location');

const services = createDeviceServices();

afterEach(() => jest.restoreAllMocks());

async function readWidgetTextAt(timeMs) {
  if (Platform.OS === 'ios') {
    const [timeline] = mockUpdateTimeline.mock.lastCall;
    return timeline.findLast(({ date }) => date.getTime() <= timeMs).props.card.conditionsText;
  }
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
  registerAndroidWidgetTask();
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall;
  const renderWidget = jest.fn();
  await handleTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: { width: 320, height: 300 },
    renderWidget,
  });
  return listTexts(buildWidgetTree(renderWidget.mock.lastCall[0])).at(-1);
}

test('a published widget drops its weather at the expiry time, without the app', async () => {
  const card = createCard({
    rifles: [createRifle()],
    settings: { isLookupEnabled: true, observation: createObservation(START_TIME_MS) },
  });
  await services.widget.publish(buildWidgetPayload(card, null, START_TIME_MS));

  expect(await readWidgetTextAt(START_TIME_MS + 5 * MS_PER_HOUR)).toMatch(/^Local conditions/);
  expect(await readWidgetTextAt(START_TIME_MS + 6 * MS_PER_HOUR)).toMatch(/^Standard atmosphere/);
});

test('a granted location permission is not requested again', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await services.location.requestPermission()).toBe(true);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('an upright phone reads +90° from its platform’s accelerometer', () => {
  const listener = jest.fn();
  services.inclinometer.subscribe(listener);
  const [emitAcceleration] = Accelerometer.addListener.mock.lastCall;
  emitAcceleration({ x: 0, y: Platform.OS === 'ios' ? -1 : 1, z: 0 });
  expect(listener).toHaveBeenCalledWith(90);
});

describe('printing', () => {
  const DOCUMENT = { html: '<p>Card</p>', widthPt: 612, heightPt: 792, fileName: 'card.pdf' };

  beforeEach(() => {
    printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/generated.pdf' });
    jest.spyOn(File.prototype, 'move').mockResolvedValue();
  });

  test('resolves when the user closes the dialog', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(services.printer.print(DOCUMENT)).resolves.toBeUndefined();
  });

  test('rejects on any other failure', async () => {
    printAsync.mockRejectedValue(new Error('No print service'));
    await expect(services.printer.print(DOCUMENT)).rejects.toThrow('No print service');
  });
});
