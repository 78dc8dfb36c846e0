import type { MarkdownIt, StateBlock, StateCore } from 'markdown-it';

const NOTE_SYNTAX_START = /[[^=*]/;
// Link labels usually start with a digit or a lower-case letter, and speaker names do not.
const ONE_WORD_DEFINITION = /^\[(?![a-z\d])[^\]]+\]: *(\S+) *$/;
const LINK_DESTINATION = /[/#<]|[.:]\w/;

/** The syntax that Obsidian, Notion and GitHub add to Markdown, with its plain text. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // ![[map.png|300]]
  [/!\[\[([^[\]|]+)(?:\|[^[\]]*)?\]\]/g, '$1'],
  // [[Page]] and [[Page|label]]
  [/\[\[(?:[^[\]|]+\|)?([^[\]]+)\]\]/g, '$1'],
  // ==highlight==
  [/==([^\s=](?:[^=]*[^\s=])?)==/g, '$1'],
  // **注意：**文字, which CommonMark leaves open because a letter follows the punctuation
  [/\*\*([^*]+[：。，！？）」”》])\*\*/g, '$1'],
  // [!warning] at the start of a callout
  [/^\[!(\w+)\][+-]?/, '$1:'],
  // ^ab12cd, the id of a block
  [/ \^[a-z\d]{6}$/, ''],
];

function replaceNoteSyntax({ tokens }: StateCore): void {
  for (const { content, children } of tokens) {
    if (!children || !NOTE_SYNTAX_START.test(content)) continue;
    for (const child of children) {
      if (child.type !== 'text' || !NOTE_SYNTAX_START.test(child.content)) continue;
      for (const [pattern, replacement] of REPLACEMENTS) {
        child.content = child.content.replace(pattern, replacement);
      }
    }
  }
}

function isLabelledText(line: string): boolean {
  const word = ONE_WORD_DEFINITION.exec(line)?.[1];
  return line.startsWith('[^') || (word !== undefined && !LINK_DESTINATION.test(word));
}

/** "[^1]: 东风。" and "[Guard]: Halt!" would otherwise parse as link definitions and disappear. */
function parseLabelledText(state: StateBlock, lineIndex: number): boolean {
  if (!state.src.startsWith('[', state.bMarks[lineIndex])) return false;
  const line = state.getLines(lineIndex, lineIndex + 1, 0, false);
  if (!isLabelledText(line)) return false;
  state.line = lineIndex + 1;
  state.push('paragraph_open', 'p', 1).map = [lineIndex, state.line];
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = line;
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
  return true;
}

export function addNoteRules(parser: MarkdownIt): void {
  parser.block.ruler.before('reference', 'labelled_text', parseLabelledText);
  parser.core.ruler.push('note_syntax', replaceNoteSyntax);
}
