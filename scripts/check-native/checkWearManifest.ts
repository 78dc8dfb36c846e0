import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const { Manifest, Resources, Styles } = AndroidConfig;

async function checkManifest(mainDirectory: string): Promise<void> {
  const androidManifest = await Manifest.readAndroidManifestAsync(
    join(mainDirectory, 'AndroidManifest.xml'),
  );
  const { manifest } = androidManifest;

  const requiredFeatures = (manifest['uses-feature'] ?? [])
    .filter(({ $ }) => $['android:required'] !== 'false')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(requiredFeatures, ['android.hardware.type.watch']);

  for (const name of ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN']) {
    const permission = manifest['uses-permission']?.find(({ $ }) => $['android:name'] === name);
    assert.deepEqual({ ...permission?.$ }, { 'android:name': name, 'android:maxSdkVersion': '30' });
  }

  assert.equal(
    Manifest.getMainApplicationMetaDataValue(
      androidManifest,
      'com.google.android.wearable.standalone',
    ),
    'false',
    'Google Play requires the standalone declaration',
  );
  const application = Manifest.getMainApplicationOrThrow(androidManifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'Backups must be disabled');
}

async function checkTheme(mainDirectory: string): Promise<void> {
  const styles = await Resources.readResourcesXMLAsync({
    path: join(mainDirectory, 'res/values/styles.xml'),
  });
  const theme = Styles.getStylesGroupAsObject(styles, Styles.getAppThemeGroup()) ?? {};
  assert.equal(theme['android:windowBackground'], '@android:color/black');
  assert.equal(theme['android:windowSwipeToDismiss'], 'false', 'The reader handles swipe back');
}

/** Checks that the prebuilt project in `androidDirectory` is configured as a Wear OS app. */
export async function checkWearManifest(androidDirectory: string): Promise<void> {
  const mainDirectory = join(androidDirectory, 'app/src/main');
  await checkManifest(mainDirectory);
  await checkTheme(mainDirectory);
  const gradleProperties = await readFile(join(androidDirectory, 'gradle.properties'), 'utf8');
  assert.match(gradleProperties, /^android\.minSdkVersion=30$/m);
}
