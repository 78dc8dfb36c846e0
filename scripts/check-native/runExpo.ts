import { execFileSync } from 'node:child_process';

export function runExpo(appDirectory: string, expoArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: appDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_NO_GIT_STATUS: '1' },
  });
}
