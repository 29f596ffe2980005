import type { PrintDocument } from './domain/print/document';
import type { ScreenMetrics } from './domain/ruler/calibration';
import type { DistanceUnit } from './domain/units/units';
import type { WidgetPayload } from './domain/widget/payload';

// The app's interfaces to the device. `platform/` implements them for phones; the browser preview
// and the tests pass fakes.

export type Unsubscribe = () => void;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  /** Not exclusive: the caller must not start other statements until it settles. */
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Database>;
  /** Moves the file aside, so that the next `open` creates an empty database. */
  archive(): Promise<void>;
}

export interface Clock {
  now(): number;
  setTimeout(callback: () => void, delayMs: number): unknown;
  clearTimeout(timerId: unknown): void;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationSource {
  isServiceEnabled(): Promise<boolean>;
  /** Prompts only if the permission is not granted yet. */
  requestPermission(): Promise<boolean>;
  /** May never settle; the caller applies a timeout. */
  getPosition(): Promise<Coordinates>;
}

export interface WeatherResponse {
  status: number;
  body: string;
}

export interface WeatherSource {
  /** Rejects on a network error, and when `signal` aborts. */
  fetchCurrent(coordinates: Coordinates, signal: AbortSignal): Promise<WeatherResponse>;
}

export interface Sensor {
  isAvailable(): Promise<boolean>;
  subscribe(listener: (value: number) => void): Unsubscribe;
}

/** Reports the station pressure in hPa. */
export interface Barometer extends Sensor {
  requestPermission(): Promise<boolean>;
}

export interface WidgetHost {
  publish(payload: WidgetPayload): Promise<void>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface Printer {
  /** The base64 TrueType font that a document embeds. */
  loadFontBase64(): Promise<string>;
  /** Also resolves when the user cancels the dialog. */
  print(document: PrintDocument): Promise<void>;
  sharePdf(document: PrintDocument): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  shareJson(fileName: string, text: string): Promise<void>;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export interface System {
  platform: 'ios' | 'android';
  createId(): string;
  getRegionDistanceUnit(): DistanceUnit;
  getScreenMetrics(): ScreenMetrics;
  subscribeToForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
  triggerHaptic(): void;
  openAppSettings(): void;
  openUrl(url: string): void;
  /** Writes to the device's log. Nothing leaves the phone. */
  logError(message: string, error: unknown): void;
}

export interface Services {
  databaseFile: DatabaseFile;
  clock: Clock;
  location: LocationSource;
  weather: WeatherSource;
  barometer: Barometer;
  /** Reports the elevation of the phone's top edge in degrees. */
  inclinometer: Sensor;
  widget: WidgetHost;
  printer: Printer;
  files: FileExchange;
  keepAwake: KeepAwake;
  system: System;
}
