import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
} from 'expo/config-plugins';

const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
];
const PERMISSIONS_UNTIL_API_30 = ['BLUETOOTH', 'BLUETOOTH_ADMIN'];

/** The permissions would otherwise imply these features, and either link is enough. */
const OPTIONAL_FEATURES = ['android.hardware.bluetooth', 'android.hardware.wifi'];

const THEME_ITEMS = {
  'android:windowBackground': '@android:color/black',
  // The system's gesture closes the activity, so the reader implements swipe back itself.
  'android:windowSwipeToDismiss': 'false',
};

const withWatchTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    for (const [name, value] of Object.entries(THEME_ITEMS)) {
      AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent,
        name,
        value,
      });
    }
    return modConfig;
  });

/** Turns Expo's phone template into a Wear OS app. */
export const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(withWatchTheme(config), (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];

    const getFullName = (name: string): string => `android.permission.${name}`;
    const legacyNames = PERMISSIONS_UNTIL_API_30.map(getFullName);
    AndroidConfig.Permissions.ensurePermissions(modConfig.modResults, [
      ...PERMISSIONS.map(getFullName),
      ...legacyNames,
    ]);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (legacyNames.includes(attributes['android:name'])) {
        Object.assign(attributes, { 'android:maxSdkVersion': '30' });
      }
    }

    // Books come only from the phone app, which is Google Play's definition of "not standalone".
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });
