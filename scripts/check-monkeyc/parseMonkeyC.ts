import type * as MonkeyCPlugin from '@markw65/prettier-plugin-monkeyc';
import type { ParserOptions } from 'prettier';

// The parser loads Prettier, whose dynamic import fails in Jest's module system.
const requireInNode = process.getBuiltinModule('module').createRequire(__filename);
const { parsers } = requireInNode('@markw65/prettier-plugin-monkeyc') as typeof MonkeyCPlugin;

export function parseMonkeyC(source: string, filepath: string): MonkeyCPlugin.mctree.Program {
  return parsers.monkeyc?.parse(source, {
    filepath,
  } as ParserOptions) as MonkeyCPlugin.mctree.Program;
}
