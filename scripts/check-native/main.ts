import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { checkAndroidManifest } from './checkAndroidManifest';
import { checkAppleTargets } from './checkAppleTargets';
import { checkBundle } from './checkBundle';
import { checkIosPermissions } from './checkIosPermissions';
import { checkWearManifest } from './checkWearManifest';
import {
  PHONE_ANDROID_PERMISSIONS,
  PHONE_IOS_PERMISSIONS,
  WEAR_OS_PERMISSIONS,
} from './permissions';
import { runExpo } from './runExpo';

const PHONE = 'apps/phone';
const WEAR_OS = 'apps/wear-os';

function generateNativeProjects(appDirectory: string, platform: 'all' | 'android'): void {
  // Prebuild rewrites the scripts in package.json.
  const packagePath = join(appDirectory, 'package.json');
  const packageJson = readFileSync(packagePath);
  try {
    runExpo(appDirectory, ['prebuild', '--no-install', '--clean', '--platform', platform]);
  } finally {
    writeFileSync(packagePath, packageJson);
  }
}

void describe('phone app', () => {
  before(() => generateNativeProjects(PHONE, 'all'));
  void it('bundles only production code for iOS', () => checkBundle(PHONE, 'ios'));
  void it('bundles only production code for Android', () => checkBundle(PHONE, 'android'));
  void it('has the watch and widget targets', () => checkAppleTargets(join(PHONE, 'ios')));
  void it('has the listed iOS permissions', () =>
    checkIosPermissions(PHONE, PHONE_IOS_PERMISSIONS));
  void it('has the listed Android permissions and no backups', () =>
    checkAndroidManifest(PHONE, PHONE_ANDROID_PERMISSIONS));
});

void describe('Wear OS app', () => {
  before(() => generateNativeProjects(WEAR_OS, 'android'));
  void it('bundles only production code', () => checkBundle(WEAR_OS, 'android'));
  void it('has the listed permissions and no backups', () =>
    checkAndroidManifest(WEAR_OS, WEAR_OS_PERMISSIONS));
  void it('is configured as a watch app', () => checkWearManifest(join(WEAR_OS, 'android')));
});
