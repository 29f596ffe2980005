import { Accelerometer, Barometer as ExpoBarometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeInclinationDeg } from '../domain/shot/inclination';
import type { Barometer, Sensor } from '../services';

const ACCELEROMETER_INTERVAL_MS = 50;

export const barometer: Barometer = {
  isAvailable: () => ExpoBarometer.isAvailableAsync(),
  // The iOS barometer needs the Motion & Fitness permission, but only the pedometer's API reports
  // it. Android's barometer needs no permission.
  requestPermission: async () =>
    Platform.OS !== 'ios' || (await Pedometer.requestPermissionsAsync()).granted,
  subscribe(listener) {
    const subscription = ExpoBarometer.addListener(({ pressure }) => listener(pressure));
    return () => subscription.remove();
  },
};

export const inclinometer: Sensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),
  subscribe(listener) {
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const subscription = Accelerometer.addListener((acceleration) =>
      listener(computeInclinationDeg(acceleration, platform)),
    );
    return () => subscription.remove();
  },
};
