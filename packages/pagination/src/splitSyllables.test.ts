import { splitSyllables } from './splitSyllables';

it.each([
  ['“philosophical,” ', ['“phi', 'lo', 'so', 'phi', 'cal,” ']],
  ['circumstances', ['cir', 'cum', 'stan', 'ces']],
  ['обстоятельство', ['об', 'стоя', 'тель', 'ство']],
])('splits the word %s', (word, expected) => {
  expect(splitSyllables(word)).toEqual(expected);
});

it.each(['example.com', 'reading_offset', 'xxxxxxxx', 'ภาษาไทยภาษาไทย'])(
  'keeps %s whole',
  (text) => {
    expect(splitSyllables(text)).toEqual([text]);
  },
);
