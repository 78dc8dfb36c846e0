import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'es-toolkit';
import { runExpo } from './runExpo';

const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|scripts)\/|\.test\.tsx?$/;
const HTTP_CLIENT_USE = /\bfetch\(|new (XMLHttpRequest|WebSocket|EventSource)\b/;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Every package that may mention an HTTP client, with the reason why it contacts no host. */
const PACKAGES_WITH_HTTP_CLIENTS: Record<string, string> = {
  'react-native': 'Implements the clients',
  'whatwg-fetch': 'Implements fetch',
  expo: 'Implements fetch',
  'es-toolkit': 'Mentions fetch in comments',
  domutils: 'Has a local function named fetch',
  '@expo/devtools': 'Connects only in a development build',
  'expo-iap': 'Fetches only through kitApi, which the app does not call',
  'expo-router': 'Fetches only for route loaders, and the app has none',
  'react-native-svg': 'Fetches only for SvgUri, which the app does not render',
};

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function exportSourceMap(appDirectory: string, platform: string): SourceMap {
  runExpo(appDirectory, ['export', '--platform', platform, '--source-maps']);
  const bundleDirectory = join(appDirectory, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert.ok(mapName, `${bundleDirectory} has no source map`);
  return JSON.parse(readFileSync(join(bundleDirectory, mapName), 'utf8')) as SourceMap;
}

/** Compiles the production bundle to Hermes bytecode and checks the modules that it contains. */
export function checkBundle(appDirectory: string, platform: 'ios' | 'android'): void {
  const { sources, sourcesContent } = exportSourceMap(appDirectory, platform);
  assert.ok(sources.includes(`/${appDirectory}/index.tsx`), 'The bundle must contain its entry');

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, []);

  const httpClientUsers = sources
    .filter((_source, index) => HTTP_CLIENT_USE.test(sourcesContent[index] ?? ''))
    .map((source) => PACKAGE_NAME.exec(source)?.[1] ?? source);
  assert.deepEqual(difference(httpClientUsers, Object.keys(PACKAGES_WITH_HTTP_CLIENTS)), []);
}
