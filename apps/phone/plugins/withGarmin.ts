import { union } from 'es-toolkit';
import {
  type ConfigPlugin,
  withInfoPlist,
  withPlugins,
  withPodfileProperties,
} from 'expo/config-plugins';
import { GARMIN_LINK_OPTIONS } from '../src/native/garmin/linkOptions';

/** The path is relative to the generated Podfile. */
const CONNECT_IQ_POD = { name: 'ConnectIQ', podspec: '../modules/garmin-link/ConnectIQ.podspec' };

const withConnectIqPod: ConfigPlugin = (config) =>
  withPodfileProperties(config, (podfileConfig) => {
    const properties = podfileConfig.modResults;
    const pods = JSON.parse(properties['apple.extraPods'] ?? '[]') as { name: string }[];
    const otherPods = pods.filter(({ name }) => name !== CONNECT_IQ_POD.name);
    properties['apple.extraPods'] = JSON.stringify([...otherPods, CONNECT_IQ_POD]);
    return podfileConfig;
  });

const withGarminInfoPlist: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.LSApplicationQueriesSchemes = union(plist.LSApplicationQueriesSchemes ?? [], ['gcm-ciq']);
    plist.UIBackgroundModes = union(plist.UIBackgroundModes ?? [], ['bluetooth-central']);
    return plistConfig;
  });

/** Android needs no configuration: the module declares its SDK and its manifest entries. */
export const withGarmin: ConfigPlugin = (config) => {
  const { urlScheme } = GARMIN_LINK_OPTIONS;
  if (![config.scheme].flat().includes(urlScheme)) {
    throw new Error(`scheme must include "${urlScheme}", which Garmin Connect opens on iOS`);
  }
  return withPlugins(config, [withConnectIqPod, withGarminInfoPlist]);
};
