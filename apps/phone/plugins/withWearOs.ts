import { type ConfigPlugin, withInfoPlist, withPlugins } from 'expo/config-plugins';

const withLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      NSLocalNetworkUsageDescription:
        'Finds your Wear OS watch on the local network and sends books to it over Wi-Fi.',
      // The type must match `MDNS_SERVICE_NAME` in @reader/protocol.
      NSBonjourServices: ['_ebookreader._tcp'],
    });
    return modConfig;
  });

/** Declares Bluetooth LE, mDNS and TCP, over which the phone reaches Wear OS watches. */
export const withWearOs: ConfigPlugin = (config) =>
  withPlugins(config, [
    withLocalNetwork,
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        // A transfer over Bluetooth continues while the iPhone is locked.
        modes: ['central'],
        bluetoothAlwaysPermission: 'Sends books to your watch over Bluetooth.',
      },
    ],
  ]);
