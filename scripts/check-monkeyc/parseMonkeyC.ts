import type * as MonkeyCPlugin from '@markw65/prettier-plugin-monkeyc';
import type { ParserOptions } from 'prettier';

// The parser loads Prettier, whose dynamic import fails in Jest's module system.
const requireInNode = process.getBuiltinModule('module').createRequire(__filename);
const { parsers } = requireInNode('@markw65/prettier-plugin-monkeyc') as typeof MonkeyCPlugin;

export function parseMonkeyC(source: string, filepath: string): MonkeyCPlugin.mctree.Program {
  const options = { filepath } as ParserOptions<MonkeyCPlugin.mctree.Node>;
  return parsers.monkeyc?.parse(source, options) as MonkeyCPlugin.mctree.Program;
}
