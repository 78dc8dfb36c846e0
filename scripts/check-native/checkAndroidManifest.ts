import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';
import { AndroidConfig } from 'expo/config-plugins';
import { runAutolinking } from './runExpo';

const { Manifest } = AndroidConfig;

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function findLibraryManifests(appDirectory: string): string[] {
  const { modules } = runAutolinking(appDirectory, 'resolve', 'android') as ExpoModules;
  const { dependencies } = runAutolinking(
    appDirectory,
    'react-native-config',
    'android',
  ) as ReactNativeModules;
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

function getPermissionName({ $ }: AndroidConfig.Manifest.ManifestUsesPermission): string {
  return $['android:name'].replace('android.permission.', '');
}

/** Merges permissions as Gradle does. Manifests inside Maven dependencies are not visible here. */
async function readPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
  const declarations = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const [removed, requested] = partition(declarations, ({ $ }) => $['tools:node'] === 'remove');
  return difference(uniq(requested.map(getPermissionName)), removed.map(getPermissionName));
}

export async function checkAndroidManifest(
  appDirectory: string,
  reasonsByPermission: Record<string, string>,
): Promise<void> {
  const manifestPath = join(appDirectory, 'android/app/src/main/AndroidManifest.xml');
  const permissions = await readPermissions([manifestPath, ...findLibraryManifests(appDirectory)]);
  assert.deepEqual(permissions.sort(), Object.keys(reasonsByPermission).sort());

  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  const attributes = Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
}
