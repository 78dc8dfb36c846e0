import 'tsx/cjs';
import { withNoAndroidBackup } from '@reader/common/plugins/withNoAndroidBackup';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { withWatchManifest } from './plugins/withWatchManifest';

const WEAR_OS_3_API_LEVEL = 30;

const appConfig: ExpoConfig = {
  name: 'Ebook Reader',
  slug: 'smartwatch-ebook-reader-wear-os',
  version: '1.0.0',
  platforms: ['android'],
  icon: './assets/icon.png',
  locales: { 'zh-Hans': { android: { app_name: '电子书阅读器' } } },
  android: {
    // One Google Play listing holds both apps, with one package name and distinct version codes.
    package: 'com.example.ebookreader',
    versionCode: 1_000_001,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1E5B4F' },
    // Expo's template and the libraries declare these, and the app does not use them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: WEAR_OS_3_API_LEVEL } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 96, backgroundColor: '#000000' },
    ],
  ],
};

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withPlugins({ ...config, ...appConfig }, [withNoAndroidBackup, withWatchManifest]);
}
