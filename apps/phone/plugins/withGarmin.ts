import { union } from 'es-toolkit';
import {
  CodeGenerator,
  type ConfigPlugin,
  withInfoPlist,
  withPlugins,
  withPodfile,
} from 'expo/config-plugins';
import { GARMIN_LINK_OPTIONS } from '../src/native/garmin/linkOptions';

/** The path is relative to the generated Podfile. */
const CONNECT_IQ_POD = "  pod 'ConnectIQ', :podspec => '../modules/garmin-link/ConnectIQ.podspec'";

/** `apple.extraPods` would also link the SDK into the widget extension. */
const withConnectIqPod: ConfigPlugin = (config) =>
  withPodfile(config, (podfileConfig) => {
    podfileConfig.modResults.contents = CodeGenerator.mergeContents({
      src: podfileConfig.modResults.contents,
      newSrc: CONNECT_IQ_POD,
      tag: 'connect-iq',
      anchor: /use_expo_modules!/,
      offset: 1,
      comment: '#',
    }).contents;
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
