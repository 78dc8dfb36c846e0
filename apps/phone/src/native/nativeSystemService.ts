import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import type { SystemService } from '../services/SystemService';

export const nativeSystemService: SystemService = {
  locale: getLocales()[0].languageTag,
  appVersion: Constants.expoConfig?.version ?? '',
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Bluetooth page.
  openBluetoothSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings(),
  openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
