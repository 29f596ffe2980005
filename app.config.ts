import type { ExpoConfig } from 'expo/config';

import widgetIdentity from './src/widget/identity.json';

const APPLICATION_ID = 'app.rangecard';
const BACKGROUND_COLOR = '#0A0A0A';
const WIDGET_DESCRIPTION = 'Point-blank range and the first six rows of your card.';
const MOTION_PERMISSION = 'Range Card reads the barometer to get the air pressure where you are.';

/** The shortest period that Android allows. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const config: ExpoConfig = {
  name: 'Range Card',
  slug: 'range-card',
  version: '1.0.0',
  scheme: widgetIdentity.scheme,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: '#FFB000',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Without scene support, a build made with Xcode 27 crashes at launch (expo/expo#46664).
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Range Card uses your rough position to look up the weather, and only while that is switched on.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
    // Mods run in reverse order of registration, so this one must precede expo-widgets.
    './plugins/withoutLiveActivities.js',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: widgetIdentity.name,
            displayName: 'Range Card',
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: [
                'systemMedium',
                'systemLarge',
                'accessoryRectangular',
                'accessoryInline',
              ],
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          './node_modules/@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf',
        ],
        widgets: [
          {
            name: widgetIdentity.name,
            label: 'Range Card',
            description: WIDGET_DESCRIPTION,
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
          },
        ],
      },
    ],
    ['./plugins/withKeyguardWidget.js', { widgetName: widgetIdentity.name }],
  ],
};

export default config;
