import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createCanvas } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import { createEpub } from '../../packages/book/test/createEpub';
import { generateProse } from './generateBook';

const CHAPTER_NAMES = [
  'The Harbor',
  'A Letter',
  'Winter Garden',
  'The Captain Answers',
  'Lanterns',
];
const CHINESE_CHAPTER_NAMES = ['风起青萍', '夜雨孤舟', '山中故人', '长街灯火', '雪落无声'];
const CHINESE_PARAGRAPH =
  '天色渐晚，江上起了风。他把船靠在岸边，提着灯笼沿石阶往上走，远远看见城门还开着。街上的人已经不多了，只有一家小店还亮着灯。\n';

/** 80 characters. */
export const LONGEST_TITLE =
  'The Life and Strange Surprising Adventures of Robinson Crusoe of York, a Mariner';

/** A file for the browser's file picker. */
export function createFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export type BookFile = ReturnType<typeof createFile>;

interface NovelOptions {
  author?: string;
  /** Minimum characters of each chapter. The default varies between chapters. */
  chapterLength?: number;
  chapterNames?: string[];
}

export function createNovelFile(title: string, chapterCount: number, options: NovelOptions = {}) {
  const { author, chapterLength, chapterNames = CHAPTER_NAMES } = options;
  const frontMatter = `---\ntitle: ${title}\n${author ? `author: ${author}\n` : ''}---\n\n`;
  const chapters = range(chapterCount).map((index) => {
    const heading = `# Chapter ${index + 1}. ${chapterNames[index % chapterNames.length] ?? ''}`;
    const minLength = chapterLength ?? 1_500 + (index % 7) * 400;
    return `${heading}\n\n${generateProse(minLength, index + 1)}\n\n`;
  });
  return createFile(`${title}.md`, frontMatter + chapters.join(''));
}

/** Each chapter has about 3 KB. */
export function createGbkNovelFile(title: string, chapterCount: number) {
  const chapters = range(chapterCount).map((index) => {
    const name = CHINESE_CHAPTER_NAMES[index % CHINESE_CHAPTER_NAMES.length] ?? '';
    return `第${index + 1}章 ${name}\n${CHINESE_PARAGRAPH.repeat(22 + (index % 7))}`;
  });
  return createFile(`${title}.txt`, createMultibyteEncoder('gbk')(chapters.join('')));
}

export function createOneChapterFile(title: string, minLength: number) {
  return createFile(`${title}.md`, `# ${title}\n\n${generateProse(minLength)}`);
}

function drawCoverImage() {
  const canvas = createCanvas(400, 600);
  const context = canvas.getContext('2d');
  const sky = context.createLinearGradient(0, 0, 0, 440);
  sky.addColorStop(0, '#1B2550');
  sky.addColorStop(1, '#E8865A');
  context.fillStyle = sky;
  context.fillRect(0, 0, 400, 600);
  context.fillStyle = '#FFE7B0';
  context.arc(200, 430, 90, 0, 2 * Math.PI);
  context.fill();
  context.font = 'bold 56px serif';
  context.textAlign = 'center';
  context.fillText('TYPHOON', 200, 150);
  context.fillStyle = '#12203A';
  context.fillRect(0, 440, 400, 160);
  return canvas.toBuffer('image/png');
}

export function createEpubFile() {
  const bodies = range(3).map((index) => `<h1>Part ${index + 1}</h1><p>${generateProse(900)}</p>`);
  const bytes = createEpub({
    documents: Object.fromEntries(bodies.map((body, index) => [`${index}.xhtml`, body])),
    metadata: '<dc:title>Typhoon</dc:title><dc:creator>Joseph Conrad</dc:creator>',
    items: '<item id="cover" href="cover.png" media-type="image/png" properties="cover-image"/>',
    files: { 'OPS/cover.png': drawCoverImage() },
  });
  return createFile('typhoon.epub', bytes);
}
