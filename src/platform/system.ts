// Must precede uuid, which needs `crypto.getRandomValues`.
import 'react-native-get-random-values';

import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Dimensions, Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { KeepAwake, System } from '../services';

function logError(message: string, error: unknown): void {
  console.warn(message, error);
}

/** For calls whose failure the user can do nothing about. */
function logRejection(operationName: string, pendingCall: Promise<unknown>): void {
  pendingCall.catch((error: unknown) => logError(`${operationName} failed`, error));
}

export const keepAwake: KeepAwake = {
  activate: (tag) => logRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(tag)),
  deactivate: (tag) => logRejection('deactivateKeepAwake', deactivateKeepAwake(tag)),
};

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  createId: () => createUuid(),
  getRegionDistanceUnit: () => (getLocales()[0].measurementSystem === 'metric' ? 'm' : 'yd'),
  getScreenMetrics() {
    const { width, height, scale } = Dimensions.get('screen');
    return { widthDp: width, heightDp: height, pixelRatio: scale };
  },
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => subscription.remove();
  },
  hideSplashScreen,
  triggerHaptic: () => logRejection('selectionAsync', selectionAsync()),
  openAppSettings: () => logRejection('Linking.openSettings', Linking.openSettings()),
  openUrl: (url) => logRejection('Linking.openURL', Linking.openURL(url)),
  logError,
};
