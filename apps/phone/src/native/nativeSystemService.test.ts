import { Linking, Platform } from 'react-native';
import { nativeSystemService } from './nativeSystemService';

jest.mock('expo-constants', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('react-native', () => ({
  Linking: { sendIntent: jest.fn(), openSettings: jest.fn() },
  Platform: {},
}));
const linking = jest.mocked(Linking);

it('opens the Bluetooth settings on Android', async () => {
  Platform.OS = 'android';

  await nativeSystemService.openBluetoothSettings();

  expect(linking.sendIntent.mock.calls).toEqual([['android.settings.BLUETOOTH_SETTINGS']]);
});

it("opens the app's settings for Bluetooth on iOS", async () => {
  Platform.OS = 'ios';

  await nativeSystemService.openBluetoothSettings();

  expect(linking.openSettings.mock.calls).toHaveLength(1);
});

it('opens the Location settings', async () => {
  await nativeSystemService.openLocationSettings();

  expect(linking.sendIntent.mock.lastCall).toEqual(['android.settings.LOCATION_SOURCE_SETTINGS']);
});
