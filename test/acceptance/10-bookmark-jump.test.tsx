import {
  getPageLines,
  holdButton,
  pressButtons,
  renderOpenBook,
} from '../fakes/wear-reader/renderReader';

/** Bookmarks the third page of chapter 4, and moves to the start of chapter 3. */
async function bookmarkChapterFour() {
  const watch = await renderOpenBook();
  await pressButtons('Menu', 'Contents', /^4\.1,/, 'Next page', 'Next page');
  await holdButton('Next page');
  await pressButtons('Menu', 'Contents', /^3\.1,/);
  return watch;
}

it('opens the reader at the offset of a bookmark in chapter 4', async () => {
  await bookmarkChapterFour();

  await pressButtons('Menu', 'Contents', /^Bookmark: 4\.13 4\.14/);

  expect(getPageLines()[0]).toBe('4.13');
});

it('opens the same text after a restart and a change of font size', async () => {
  const watch = await bookmarkChapterFour();
  await pressButtons('Menu', 'Settings', /Font size/);
  await watch.turnCrown(3);
  await watch.restartApp();

  await pressButtons('Menu', 'Contents', /^Bookmark/);

  expect(getPageLines()).toEqual(['4.11', '4.12', '4.13', '4.14', '4.15']);
});
