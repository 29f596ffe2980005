// Generates both native projects in a temporary directory, and checks their configuration.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo.mjs';

const APP_GROUP = /<string>group\.app\.rangecard<\/string>/;

const projectDirectory = createTemporaryDirectory();
for (const entry of [
  'package.json',
  'app.config.ts',
  'assets',
  'plugins',
  'src/widget/identity.json',
]) {
  cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
runExpo(
  ['prebuild', '--no-install', '--template', path.resolve('node_modules/expo/template.tgz')],
  projectDirectory,
);

/** @type {(relativePath: string) => string} */
const readProjectFile = (relativePath) =>
  readFileSync(path.join(projectDirectory, relativePath), 'utf8');

/** @type {(text: string, pattern: RegExp) => (string | undefined)[]} */
const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

const xcodeProject = readProjectFile('ios/RangeCard.xcodeproj/project.pbxproj');
const infoPlist = readProjectFile('ios/RangeCard/Info.plist');
const appEntitlements = readProjectFile('ios/RangeCard/RangeCard.entitlements');
const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const widgetProvider = readProjectFile('android/app/src/main/res/xml/widgetprovider_rangecard.xml');

test('iOS has the widget extension target', () => {
  assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rangecard\.widget/);
});

test('both iOS targets share the app group', () => {
  assert.match(appEntitlements, APP_GROUP);
  assert.match(readProjectFile('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), APP_GROUP);
});

test('the iOS widget has the four families', () => {
  assert.match(
    readProjectFile('ios/ExpoWidgetsTarget/RangeCard.swift'),
    /supportedFamilies\(\[\.systemMedium, \.systemLarge, \.accessoryRectangular, \.accessoryInline\]\)/,
  );
});

test('the app group is the only iOS entitlement', () => {
  assert.deepEqual(listCaptures(appEntitlements, /<key>(.*?)</g), [
    'com.apple.security.application-groups',
  ]);
});

test('a release build for iOS asks for foreground location and motion only', () => {
  // The development client adds the local network key, and a build phase that strips it from a release.
  assert.match(xcodeProject, /Strip Local Network Keys for Release/);
  assert.deepEqual(listCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g), [
    'LocalNetwork',
    'LocationWhenInUse',
    'Motion',
  ]);
});

test('iOS defaults to approximate location, and has no Live Activities or background modes', () => {
  assert.match(infoPlist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true/);
  assert.doesNotMatch(infoPlist, /LiveActivities|UIBackgroundModes/);
});

test('iOS has a scene manifest', () => {
  assert.match(infoPlist, /UIApplicationSceneManifest/);
});

test('both platforms open the widget’s URL scheme', () => {
  assert.match(infoPlist, /<string>rangecard<\/string>/);
  assert.match(manifest, /android:scheme="rangecard"/);
});

test('the Android widget is resizable, on the home screen and the keyguard', () => {
  assert.match(widgetProvider, /resizeMode="horizontal\|vertical"/);
  assert.match(widgetProvider, /widgetCategory="home_screen\|keyguard"/);
});

test('the Android widget updates every 30 minutes', () => {
  assert.match(widgetProvider, /updatePeriodMillis="1800000"/);
});

test('Android keeps only three permissions', () => {
  const keptPermissions = listCaptures(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(keptPermissions, ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
});

test('Android has no cloud backup', () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

test('neither platform has an updates service', () => {
  assert.match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);
  assert.match(
    readProjectFile('ios/RangeCard/Supporting/Expo.plist'),
    /EXUpdatesEnabled<\/key>\s*<false/,
  );
});

test('the window and the splash screen are dark on both platforms', () => {
  const colors = readProjectFile('android/app/src/main/res/values/colors.xml');
  assert.match(colors, /"splashscreen_background">#0A0A0A/i);
  assert.match(colors, /"activityBackground">#0A0A0A/i);
  assert.match(infoPlist, /UIUserInterfaceStyle<\/key>\s*<string>Dark/);
  assert.match(infoPlist, /RCTRootViewBackgroundColor/);
});
