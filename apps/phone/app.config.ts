import 'tsx/cjs';
import { withNoAndroidBackup } from '@reader/common/plugins/withNoAndroidBackup';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { withAppleWatch } from './plugins/withAppleWatch';
import { withBookDocuments } from './plugins/withBookDocuments';
import { withGarmin } from './plugins/withGarmin';
import { withWearOs } from './plugins/withWearOs';

const APPLICATION_ID = 'com.example.ebookreader';

const appConfig: ExpoConfig = {
  name: 'Ebook Reader',
  slug: 'smartwatch-ebook-reader',
  scheme: 'ebookreader',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'zh-Hans': './assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1E5B4F',
    },
    // Expo's template and the libraries declare these, and the app does not use them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-iap',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#FAF7F1',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#151412' },
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['connectedDevice'] },
          icons: [
            { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
  ],
};

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return withPlugins({ ...config, ...appConfig }, [
    withNoAndroidBackup,
    withBookDocuments,
    withAppleWatch,
    withGarmin,
    withWearOs,
  ]);
}
