import type { Language } from './Language';

export const english: Language = {
  chapterWords: 'chapter, chap, ch, scene, stave, canto',
  partWords: 'part, book, volume, vol, act',
  sectionWords: `section, letter, epistle, lecture, lesson, essay, episode, adventure, story, tale,
    sonnet, psalm, fable, fit`,
  captionWords: `page, p, pg, fig, figure, plate, table, note, footnote, line, verse, illustration,
    step, example, january, february, march, april, may, june, july, august, september, october,
    november, december`,
  finalSuffixes: 'and last, and the last',
  frontTitles: `preface, foreword, introduction, introductory, author's preface, author's note,
    translator's preface, prefatory note`,
  storyTitles: `prologue, the prologue, epilogue, the epilogue, prelude, interlude, finale,
    induction, bonus chapter, side story`,
  backTitles: 'afterword, appendix, conclusion, postscript, glossary, notes, index',
  contentsTitles: 'contents, table of contents',
  numberWords: {
    units: `one first, two second, three third, four, five fifth, six, seven, eight eighth,
      nine ninth, ten, eleven, twelve twelfth, thirteen, fourteen, fifteen, sixteen, seventeen,
      eighteen, nineteen`,
    tens: `twenty twentieth, thirty thirtieth, forty fortieth, fifty fiftieth, sixty sixtieth,
      seventy seventieth, eighty eightieth, ninety ninetieth, hundred`,
    affixes: 'th, and',
  },
};
