import { createFile } from '../bookFiles';
import { generateProse } from '../generateBook';

const CHAPTER_TITLES = [
  'Loomings',
  'The Carpet-Bag',
  'The Spouter-Inn',
  'The Counterpane',
  'Breakfast',
  'The Street',
];

/** A Markdown file whose size, and so its transfer time, the test chooses. */
export function createNovel({
  title = 'Moby-Dick',
  chapterCount = 5,
  chapterLength = 6_000,
  chapterTitles = CHAPTER_TITLES,
} = {}) {
  const chapters = Array.from({ length: chapterCount }, (_, index) => {
    const chapterTitle = chapterTitles[index % chapterTitles.length] ?? '';
    return `# Chapter ${index + 1}. ${chapterTitle}\n\n${generateProse(chapterLength, index + 1)}`;
  });
  return createFile('book.md', `---\ntitle: ${title}\n---\n\n${chapters.join('\n\n')}`);
}
