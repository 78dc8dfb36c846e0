import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { uniq } from 'es-toolkit';

const APP_IDENTIFIER = 'com.example.ebookreader';
const APP_GROUP = `group.${APP_IDENTIFIER}`;

type BuildPhase = PBXNativeTarget['props']['buildPhases'][number];

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(target && PBXNativeTarget.is(target), `The project must have the target "${name}"`);
  return target;
}

function listFileNames(phase: BuildPhase): string[] {
  return phase.props.files.map((file) => basename(file.props.fileRef.props.path ?? ''));
}

function assertEntries(actual: object, expected: Record<string, unknown>): void {
  for (const [key, expectedValue] of Object.entries(expected)) {
    const actualJson = JSON.stringify(Reflect.get(actual, key));
    const expectedJson = JSON.stringify(expectedValue);
    assert.equal(actualJson, expectedJson, `${key} must be ${expectedJson}, got ${actualJson}`);
  }
}

function assertInfoPlist(target: PBXNativeTarget, expected: Record<string, unknown>): void {
  assertEntries(target.getDefaultConfiguration().getInfoPlist() as object, expected);
}

function assertBuildSettings(target: PBXNativeTarget, expected: Record<string, unknown>): void {
  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    assertEntries(props.buildSettings, expected);
  }
}

function checkPhoneTarget(target: PBXNativeTarget, iosDirectory: string): void {
  const embedPhases = target.props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase));
  const embeddedProducts = embedPhases.flatMap(listFileNames);
  assert.deepEqual(embeddedProducts, ['ExpoWidgetsTarget.appex', 'WatchReader.app']);
  assertInfoPlist(target, {
    NSSupportsLiveActivities: true,
    ExpoWidgetsAppGroupIdentifier: APP_GROUP,
  });
  assert.ok(
    'UIApplicationSceneManifest' in (target.getDefaultConfiguration().getInfoPlist() as object),
    'An app built with the iOS 27 SDK must declare UIApplicationSceneManifest to launch',
  );

  assert.ok(listFileNames(target.getResourcesBuildPhase()).includes('PrivacyInfo.xcprivacy'));
  const manifest = readFileSync(join(iosDirectory, 'EbookReader/PrivacyInfo.xcprivacy'), 'utf8');
  assert.match(manifest, /NSPrivacyAccessedAPICategoryDiskSpace/);
  assert.match(manifest, /NSPrivacyAccessedAPICategoryUserDefaults/);
}

function checkWidgetTarget(target: PBXNativeTarget): void {
  assertBuildSettings(target, { PRODUCT_BUNDLE_IDENTIFIER: `${APP_IDENTIFIER}.widgets` });
  assertInfoPlist(target, {
    NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
    ExpoWidgetsAppGroupIdentifier: APP_GROUP,
  });
  assert.deepEqual(listFileNames(target.getSourcesBuildPhase()), ['index.swift']);
  assert.deepEqual(listFileNames(target.getResourcesBuildPhase()), ['PrivacyInfo.xcprivacy']);
}

function checkWatchTarget(target: PBXNativeTarget): void {
  assertBuildSettings(target, {
    SDKROOT: 'watchos',
    PRODUCT_BUNDLE_IDENTIFIER: `${APP_IDENTIFIER}.watchkitapp`,
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: APP_IDENTIFIER,
    INFOPLIST_KEY_CFBundleDisplayName: 'Ebook Reader',
    ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
  });
  assertInfoPlist(target, { WKApplication: true });
}

/** Xcode builds every file below the target's synchronized group. */
function checkWatchSources(project: XcodeProject, iosDirectory: string): void {
  const [sourceGroup] = getTarget(project, 'WatchReader').props.fileSystemSynchronizedGroups ?? [];
  const parentGroup = project.rootObject.props.mainGroup
    .getChildGroups()
    .find(({ props }) => props.children.some((child) => child === sourceGroup));
  assert.ok(
    sourceGroup?.props.path && parentGroup?.props.path,
    'The watch target must have a source group',
  );
  const directory = resolve(iosDirectory, parentGroup.props.path, sourceGroup.props.path);
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const names = paths.map((path) => basename(path));

  for (const name of [
    'ReaderApp.swift',
    'Receiver.swift',
    'Localizable.xcstrings',
    'AppIcon.appiconset',
  ]) {
    assert.ok(names.includes(name), `The watch target must contain ${name}`);
  }
  const swiftNames = names.filter((name) => name.endsWith('.swift'));
  assert.deepEqual(swiftNames, uniq(swiftNames), 'Swift file names must be unique in a module');
  assert.ok(!names.includes('PrivacyInfo.xcprivacy'), "`pod install` adds the phone's manifest");
}

/** Checks the three targets of the prebuilt Xcode project in `iosDirectory`. */
export function checkAppleTargets(iosDirectory: string): void {
  const project = XcodeProject.open(resolve(iosDirectory, 'EbookReader.xcodeproj/project.pbxproj'));
  checkPhoneTarget(getTarget(project, 'EbookReader'), iosDirectory);
  checkWidgetTarget(getTarget(project, 'ExpoWidgetsTarget'));
  checkWatchTarget(getTarget(project, 'WatchReader'));
  checkWatchSources(project, iosDirectory);
}
