import { shortenChapterTitle } from './shortenChapterTitle';

it.each([
  ['Chapter 3. The Inn', '3. The Inn'],
  ['CHAPTER IV: Fog', 'IV: Fog'],
  ['Chapter 3', 'Chapter 3'],
  ['Chapter and Verse', 'Chapter and Verse'],
])('shows "%s" as "%s"', (title, expected) => {
  expect(shortenChapterTitle(title)).toBe(expected);
});
