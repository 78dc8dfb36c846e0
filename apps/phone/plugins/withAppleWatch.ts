import { type ConfigPlugin, withEntitlementsPlist, withPlugins } from 'expo/config-plugins';

/** expo-widgets always adds this entitlement, and the Live Activity receives no push. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Adds the watch app and the Live Activity's extension. Apply it before expo-sharing. */
export const withAppleWatch: ConfigPlugin = (config) => {
  const appIdentifier = config.ios?.bundleIdentifier;
  if (!appIdentifier) throw new Error('withAppleWatch requires ios.bundleIdentifier');

  // Mods of one file run in the reverse order of their plugins.
  return withPlugins(config, [
    withoutPushEntitlement,
    [
      'expo-widgets',
      { bundleIdentifier: `${appIdentifier}.widgets`, groupIdentifier: `group.${appIdentifier}` },
    ],
    ['@bacons/apple-targets', { root: '../watchos' }],
  ]);
};
