import { expect, test } from '@playwright/test';
import { DEFAULT_READING_PREFS } from '@reader/protocol';
import { delay, range } from 'es-toolkit';
import { mkdirSync, writeFileSync } from 'node:fs';
import { readReaderStrings } from '../../scripts/check-monkeyc/readerProject';
import { createMonkeyCGarmin } from '../garmin/createMonkeyCGarmin';
import { FENIX_7, FENIX_7S, FORERUNNER_965, VENU_X1 } from '../garmin/deviceProfiles';
import { createCanvasMeasurer, renderFrame } from '../garmin/renderFrame';
import { selectRow } from '../garmin/selectRow';
import { sendBook } from '../garmin/sendBook';
import { SimulatedWatch } from '../garmin/SimulatedWatch';

const OUTPUT_DIRECTORY = 'screenshots/garmin';

const BOOKS = {
  eng: {
    title: 'The Night Ferry',
    otherTitle: 'A Very Long Account of Several Voyages to the Northern Islands',
    chapterTitles: ['1. The Harbor', '2. A Letter from the Island', '3. Fog'],
    paragraph:
      'The ferry left at nine, and by then the harbor lamps were only a row of sparks behind us.\n\n' +
      '“You’ll want a coat,” the captain said. I had brought nothing but the letter.\n\n',
  },
  zhs: {
    title: '夜航船',
    otherTitle: '北方群岛的几次远航以及途中见闻的详细记录',
    chapterTitles: ['第一章 港口', '第二章 岛上来信', '第三章 雾'],
    paragraph:
      '渡船九点离岸，港口的灯火已成了身后的一排火星。\n“你该带件外套。”船长说。我只带了那封信。\n',
  },
};

const VARIANTS = [
  { profile: FENIX_7S, language: 'eng' },
  { profile: FENIX_7, language: 'eng' },
  { profile: FORERUNNER_965, language: 'eng' },
  { profile: FORERUNNER_965, language: 'zhs' },
  { profile: VENU_X1, language: 'eng' },
] as const;

for (const { profile, language } of VARIANTS) {
  test(`Garmin reader on ${profile.id} in ${language}`, async () => {
    const watch = new SimulatedWatch({
      profile,
      language,
      measureText: createCanvasMeasurer(profile),
    });
    const { fitnessTransport } = createMonkeyCGarmin({ watch });
    const strings = readReaderStrings(language);
    const { title, otherTitle, chapterTitles, paragraph } = BOOKS[language];
    let screenCount = 0;

    function captureScreen(name: string) {
      screenCount++;
      const fileName = `${profile.width}-${language}-${String(screenCount).padStart(2, '0')}-${name}`;
      mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
      writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}.png`, renderFrame(profile, watch.getFrame()));
    }

    function selectMenuItem(stringId: string) {
      watch.pressButtons('start', ...range(10).map(() => 'up' as const));
      selectRow(watch, strings[stringId] ?? stringId);
    }

    captureScreen('empty');
    const readingPrefs = { ...DEFAULT_READING_PREFS, fontSize: 22 };
    await sendBook(fitnessTransport, [paragraph], {
      book: { transferId: 't0', bookId: 'b7', title: otherTitle, charCount: 500, readingPrefs },
    });
    // The reader renumbers its chapters after the last `ack`.
    await delay(200);
    captureScreen('saved');
    watch.pressButtons('start', 'start');
    captureScreen('page-large-font');
    watch.pressButtons('down', 'down', 'down');
    captureScreen('missing-chapter');
    watch.pressButtons('back');

    const chapterTexts = chapterTitles.map((heading) => `${heading}\n\n${paragraph.repeat(6)}`);
    await sendBook(fitnessTransport, chapterTexts, {
      book: { bookId: 'b6', title },
      delivery: {
        onProgress: ({ ackedByteCount }) => {
          if (ackedByteCount > 1_200 && screenCount === 4) captureScreen('receiving');
        },
      },
    });
    watch.pressButtons('start', 'start');
    captureScreen('page');

    selectMenuItem('Contents');
    watch.pressButtons('down', 'start', 'down', 'down', 'down');
    selectMenuItem('AddBookmark');
    selectMenuItem('Contents');
    captureScreen('contents');
    watch.pressButtons('down');
    captureScreen('contents-bookmark');
    watch.pressButtons('start');

    selectMenuItem('StartAutoPage');
    await delay(3_000);
    captureScreen('countdown');
    watch.pressButtons('start');
    captureScreen('menu-paused');
    watch.pressButtons('down', 'down');
    captureScreen('menu');
    watch.pressButtons('start');
    captureScreen('interval');
    watch.pressButtons('back', 'down', 'start', 'up');
    captureScreen('theme');
    watch.pressButtons('back', 'back');
    captureScreen('page-sepia-paused');

    selectMenuItem('Theme');
    watch.pressButtons('up', 'back', 'down', 'start', 'down', 'down');
    captureScreen('brightness');
    watch.pressButtons('back', 'back', 'back');
    captureScreen('bookshelf');
    watch.pressButtons('down');
    captureScreen('bookshelf-long-title');
    watch.pressButtons('up', 'menu');
    captureScreen('storage');
    watch.pressButtons('start');
    captureScreen('confirmation');

    expect(watch.getTexts()).toContain(title);
    watch.terminateReader();
  });
}
