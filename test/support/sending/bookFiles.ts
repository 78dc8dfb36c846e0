import { generateProse } from '../generateBook';

const CHAPTER_TITLES = [
  'Loomings',
  'The Carpet-Bag',
  'The Spouter-Inn',
  'The Counterpane',
  'Breakfast',
  'The Street',
];

function createMarkdownFile(title: string, chapters: string[]) {
  const buffer = Buffer.from(`---\ntitle: ${title}\n---\n\n${chapters.join('\n\n')}`);
  return { name: 'book.md', mimeType: 'text/markdown', buffer };
}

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
  return createMarkdownFile(title, chapters);
}

export function createChineseNovel(chapterCount: number) {
  const text = '春雨落在山间，行人沿着小路慢慢走向远处的村庄。\n\n'.repeat(120);
  const chapters = Array.from(
    { length: chapterCount },
    (_, index) => `# 第${index + 1}回 山中遇雨\n\n${text}`,
  );
  return createMarkdownFile('西游记', chapters);
}
