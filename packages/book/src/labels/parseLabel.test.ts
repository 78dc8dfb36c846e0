import { parseLabel } from './parseLabel';

it.each([
  ['Chapter 12', 12],
  ['CHAPTER XLIV. The Storm', 44],
  ['Chapter Twenty-One', 21],
  ['Chapter One Hundred and Five', 105],
  ['Chapter One Two Friends', 1],
  ['Book the Third--Home', 3],
  ['THE SECOND BOOK', 2],
  ['Act II, Scene 3', 3],
  ['*** Chapter 4 ***', 4],
  ['Chapitre quatre-vingt-dix-septième', 97],
  ['PREMIÈRE PARTIE', 1],
  ['Vierundzwanzigstes Kapitel', 24],
  ['3. Kapitel', 3],
  ['Capítulo vigésimo tercero', 23],
  ['Capítulo treinta y dos', 32],
  ['Capitolo ventottesimo', 28],
  ['Capítulo décimo segundo', 12],
  ['Глава двадцать третья', 23],
  ['ГЛАВА \u0425IV', 14],
  ['第一百零五章 夜雨', 105],
  ['第一○五回', 105],
  ['第二卷 风起 第十二章 夜雨', 12],
  ['第5章他来了！', 5],
  ['卷之三', 3],
  ['劝学第七', 7],
  ['第１２話　雪', 12],
  ['その三', 3],
  ['拾漆', 17],
  ['제 12 장 눈', 12],
  ['12화', 12],
  ['겨울 이야기 12화', 12],
  ['< 12화. 눈 (1) >', 12],
  ['- IV -', 4],
  ['4. The Storm', 4],
  ['4.\xa0The Storm', 4],
  ['Seventeen', 17],
  ['Rozdział 4', 4],
])('reads "%s" as number %i', (line, expectedValue) => {
  expect(parseLabel(line)?.value).toBe(expectedValue);
});

it.each([
  'Chapter 3 was the hardest to write.',
  'Part of the roof was gone',
  'See chapter 3',
  '"Chapter 3," he said.',
  '10:30',
  '3-2',
  '3.14',
  'Figure 3',
  '第二节课迟到了。',
  '第三回合他输了。',
])('finds no label in "%s"', (line) => {
  expect(parseLabel(line)).toBeNull();
});
