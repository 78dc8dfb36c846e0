import type { Language } from './Language';

export const french: Language = {
  chapterWords: 'chapitre, scène, chant',
  partWords: 'partie, livre, tome, acte, époque',
  sectionWords: 'section, lettre, leçon, conte, fable',
  captionWords: 'planche, tableau',
  finalSuffixes: 'et dernier',
  frontTitles: 'préface, avant-propos, avertissement, introduction',
  storyTitles: 'prologue, épilogue',
  backTitles: 'postface, appendice, conclusion, notes',
  contentsTitles: 'table, table des matières, table des chapitres, sommaire',
  numberWords: {
    units: `un premier, deux second, trois, quatr, cinq cinqu, six, sept, huit, neuf neuv, dix, onz,
      douz, treiz, quatorz, quinz, seiz`,
    tens: 'vingt, trent, quarant, cinquant, soixant, septant, huitant, nonant, cent',
    affixes: 'e, s, ième, et',
  },
};
