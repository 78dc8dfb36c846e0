import {
  type ConfigPlugin,
  IOSConfig,
  withEntitlementsPlist,
  withPlugins,
  withXcodeProject,
} from 'expo/config-plugins';

/** expo-widgets fixes this name. */
const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

/** The members in use of the project of the `xcode` package, which has no type declarations. */
interface XcodeProject {
  findTargetKey(targetName: string): string;
  addBuildPhase(filePaths: string[], type: string, name: string, targetUuid: string): void;
}

/** expo-widgets always adds this entitlement, and the Live Activity receives no push. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * All targets share this manifest. `pod install` adds the libraries' reasons to it and adds it to
 * every application target, so a second manifest in the watch app would fail the build.
 */
const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        // The watch checks for free space before it stores a group.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
        // The extension reads the Live Activity's layout from the app group's defaults.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
});

const withPrivacyManifestInWidget: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    const targetUuid = project.findTargetKey(WIDGET_TARGET_NAME);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    const projectName = IOSConfig.XcodeUtils.getProjectName(modConfig.modRequest.projectRoot);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: WIDGET_TARGET_NAME,
      filepath: `../${projectName}/PrivacyInfo.xcprivacy`,
      isBuildFile: true,
    });
    return modConfig;
  });

/** Adds the watch app and the Live Activity's extension to the Xcode project. */
export const withAppleWatch: ConfigPlugin = (config) => {
  const appIdentifier = config.ios?.bundleIdentifier;
  if (!appIdentifier) throw new Error('withAppleWatch requires ios.bundleIdentifier');

  // Mods run in the reverse order of their plugins, so those above expo-widgets see its result.
  return withPlugins(config, [
    withPrivacyManifest,
    withPrivacyManifestInWidget,
    withoutPushEntitlement,
    [
      'expo-widgets',
      { bundleIdentifier: `${appIdentifier}.widgets`, groupIdentifier: `group.${appIdentifier}` },
    ],
    ['@bacons/apple-targets', { root: '../watchos' }],
  ]);
};
