import createMarkdownIt, { type MarkdownIt } from 'markdown-it';
import { addHtmlRules } from './htmlRules';
import { addLineBreakRule } from './lineBreakRule';
import { addNoteRules } from './noteRules';
import { addTextRule } from './textRule';

export function createMarkdownParser(): MarkdownIt {
  return createMarkdownIt({ html: true })
    .use(addTextRule)
    .use(addHtmlRules)
    .use(addLineBreakRule)
    .use(addNoteRules);
}
