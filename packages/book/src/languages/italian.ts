import type { Language } from './Language';

export const italian: Language = {
  chapterWords: 'capitolo, capo, scena, canto',
  partWords: 'parte, libro, volume, atto, giornata',
  sectionWords: 'sezione, lettera, novella',
  captionWords: 'pagina, figura, tavola, nota',
  finalSuffixes: 'ed ultimo, e ultimo',
  frontTitles: 'prefazione, introduzione, premessa, proemio',
  storyTitles: 'prologo, epilogo',
  backTitles: 'postfazione, appendice, conclusione',
  contentsTitles: 'indice, sommario',
  numberWords: {
    units: `un prim, du second, tre terz, quattr quart, cinqu quint, sei sest, sett settim,
      ott ottav, nov non, dieci decim, undic undecim, dodic duodecim, tredic, quattordic, quindic,
      sedic, diciassett, diciott, diciannov`,
    tens: 'vent, trent, quarant, cinquant, sessant, settant, ottant, novant, cent',
    affixes: 'o, a, e, i, esim',
  },
};
