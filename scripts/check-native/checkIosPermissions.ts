import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

function readPlist(path: string | null): { UIBackgroundModes?: string[] } {
  assert.ok(path, 'The generated project must contain the property list');
  return plist.parse(readFileSync(path, 'utf8')) as { UIBackgroundModes?: string[] };
}

export function checkIosPermissions(
  appDirectory: string,
  reasonsByPermission: Record<string, string>,
): void {
  const projectRoot = resolve(appDirectory);
  const infoPlist = readPlist(IOSConfig.Paths.getInfoPlistPath(projectRoot));
  const entitlements = readPlist(IOSConfig.Entitlements.getEntitlementsPath(projectRoot));
  const permissions = [
    ...Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...(infoPlist.UIBackgroundModes ?? []),
    ...Object.keys(entitlements),
  ];
  assert.deepEqual(permissions.sort(), Object.keys(reasonsByPermission).sort());
}
