import type { PrintDocument } from '../../src/domain/print/document';
import type { WidgetPayload } from '../../src/domain/widget/payload';
import type {
  Barometer,
  DatabaseFile,
  FileExchange,
  KeepAwake,
  Printer,
  Services,
  System,
  Unsubscribe,
  WidgetHost,
} from '../../src/services';
import { createFakeClock, type FakeClock } from './clock';
import { CALIBRATION } from './records';
import {
  createFakeLocation,
  createFakeWeather,
  type FakeLocation,
  type FakeWeather,
} from './weather';

interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export interface FakeSensor extends Barometer {
  isPresent: boolean;
  isGranted: boolean;
  /** Reported to each new subscriber. Null for a sensor that stays silent. */
  reading: number | null;
}

function createFakeSensor(reading: number): FakeSensor {
  const fake: FakeSensor = {
    isPresent: true,
    isGranted: true,
    reading,
    isAvailable: async () => fake.isPresent,
    requestPermission: async () => fake.isGranted,
    subscribe(listener) {
      if (fake.reading !== null) listener(fake.reading);
      return () => {};
    },
  };
  return fake;
}

/** Each fake records what the app sent it, and has fields that set its behaviour. */
export interface FakeServices extends Services {
  clock: FakeClock;
  location: FakeLocation;
  weather: FakeWeather;
  barometer: FakeSensor;
  inclinometer: FakeSensor;
  widget: WidgetHost & { payloads: WidgetPayload[]; emitTap(): void };
  printer: Printer & { printed: PrintDocument[]; shared: PrintDocument[] };
  files: FileExchange & { shared: { fileName: string; text: string }[]; textToPick: string | null };
  keepAwake: KeepAwake & { activeTags: Set<string> };
  system: System & { loggedErrors: unknown[]; emitForeground(): void };
}

let idCount = 0;

export function createFakeServices(databaseFile: DatabaseFile): FakeServices {
  const taps = createEmitter<void>();
  const foregrounds = createEmitter<void>();
  const fakes: FakeServices = {
    databaseFile,
    clock: createFakeClock(),
    location: createFakeLocation(),
    weather: createFakeWeather(),
    barometer: createFakeSensor(752.5),
    inclinometer: createFakeSensor(-15),
    widget: {
      payloads: [],
      publish: async (payload) => void fakes.widget.payloads.push(payload),
      subscribeToTaps: taps.subscribe,
      emitTap: taps.emit,
    },
    printer: {
      printed: [],
      shared: [],
      loadFontBase64: async () => '',
      print: async (document) => void fakes.printer.printed.push(document),
      sharePdf: async (document) => void fakes.printer.shared.push(document),
    },
    files: {
      shared: [],
      textToPick: null,
      shareJson: async (fileName, text) => void fakes.files.shared.push({ fileName, text }),
      async pickFile() {
        const text = fakes.files.textToPick;
        return text === null ? null : { sizeBytes: text.length, readText: async () => text };
      },
    },
    keepAwake: {
      activeTags: new Set(),
      activate: (tag) => void fakes.keepAwake.activeTags.add(tag),
      deactivate: (tag) => void fakes.keepAwake.activeTags.delete(tag),
    },
    system: {
      platform: 'ios',
      loggedErrors: [],
      createId: () => `id-${++idCount}`,
      getRegionDistanceUnit: () => 'yd',
      getScreenMetrics: () => CALIBRATION.screen,
      subscribeToForeground: foregrounds.subscribe,
      emitForeground: foregrounds.emit,
      hideSplashScreen() {},
      triggerHaptic() {},
      openAppSettings() {},
      openUrl() {},
      logError: (_message, error) => void fakes.system.loggedErrors.push(error),
    },
  };
  return fakes;
}
