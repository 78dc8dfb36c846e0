import { execFileSync } from 'node:child_process';

function runScript(scriptName: string, appDirectory: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(scriptName), ...scriptArguments], {
    cwd: appDirectory,
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_GIT_STATUS: '1' },
  });
}

export function runExpo(appDirectory: string, expoArguments: string[]): void {
  runScript('expo/bin/cli', appDirectory, expoArguments);
}

/** Returns the JSON output of an autolinking command. */
export function runAutolinking(appDirectory: string, command: string, platform: string): unknown {
  const autolinkingArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', appDirectory, autolinkingArguments));
}
