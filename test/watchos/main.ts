import { execFileSync, spawnSync } from 'node:child_process';

const SWIFT_PACKAGES = ['apps/watchos', 'apps/phone/modules/watch-session'];

function runStep(description: string, command: string, commandArguments: string[]) {
  console.log(`\n> ${description}`);
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) console.error(`Cannot run "${command}" from PATH: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

function listSwiftFiles() {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', '*.swift'];
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).trim().split('\n');
}

const swiftFiles = listSwiftFiles();
runStep('Style', 'swift', ['format', 'lint', '--strict', '--parallel', ...swiftFiles]);
runStep(`Syntax of ${swiftFiles.length} files`, 'swiftc', ['-frontend', '-parse', ...swiftFiles]);
for (const packagePath of SWIFT_PACKAGES) {
  runStep(`Tests of ${packagePath}`, 'swift', ['test', '--package-path', packagePath]);
}
runStep('Interoperability with the phone', process.execPath, [
  require.resolve('jest/bin/jest'),
  '--config=test/watchos/jest.config.js',
]);
