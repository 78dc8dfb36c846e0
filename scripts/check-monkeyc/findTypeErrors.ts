import { getFnMapAnalysis } from '@markw65/monkeyc-optimizer';
import { xmlUtil } from '@markw65/monkeyc-optimizer/sdk-util.js';
import { mapValues } from 'es-toolkit';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseMonkeyC } from './parseMonkeyC';
import { READER_DIRECTORY, readMonkeyCFiles, readReaderStrings } from './readerProject';

/** Declares the module that Garmin's resource compiler generates. */
function declareResources(): string {
  const variables = Object.keys(readReaderStrings()).map(
    (id) => `var ${id} as Toybox.Lang.ResourceId;`,
  );
  return `module Rez { module Strings { ${variables.join(' ')} } }`;
}

/** The analyzer reads the Toybox declarations from `bin/api.mir` of an SDK directory. */
async function writeDeclarations(): Promise<string> {
  const sdkDirectory = await mkdtemp(path.join(tmpdir(), 'monkeyc-declarations-'));
  const declarations = Object.values(readMonkeyCFiles(path.join(__dirname, 'declarations')));
  await mkdir(path.join(sdkDirectory, 'bin'));
  await writeFile(
    path.join(sdkDirectory, 'bin/api.mir'),
    [...declarations, declareResources()].join('\n'),
  );
  return sdkDirectory;
}

/** Returns one `path:line: message` for each diagnostic of a strict type check. */
export async function findTypeErrors(sources: Record<string, string>): Promise<string[]> {
  const files = mapValues(sources, (monkeyCSource, name) => ({
    name,
    monkeyCSource,
    ast: parseMonkeyC(monkeyCSource, name),
    output: '',
    barrel: '',
    excludeAnnotations: {},
  }));
  const manifest = await readFile(path.join(READER_DIRECTORY, 'manifest.xml'), 'utf8');
  const sdkDirectory = await writeDeclarations();
  try {
    const { state } = await getFnMapAnalysis(files, {}, xmlUtil.parseXml(manifest), {
      sdkPath: sdkDirectory + path.sep,
      checkInvalidSymbols: 'ERROR',
      checkTypes: 'ERROR',
      typeCheckLevel: 'Strict',
      strictTypeCheck: 'On',
      trustDeclaredTypes: true,
      propagateTypes: true,
    });
    return Object.entries(state.diagnostics ?? {}).flatMap(([name, diagnostics]) =>
      diagnostics.map(({ loc, message }) => `${name}:${loc.start.line}: ${message as string}`),
    );
  } finally {
    await rm(sdkDirectory, { recursive: true });
  }
}
