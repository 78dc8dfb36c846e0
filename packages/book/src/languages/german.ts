import type { Language } from './Language';

export const german: Language = {
  chapterWords: 'kapitel, capitel, hauptstück, szene, auftritt, gesang',
  partWords: 'teil, theil, buch, band, akt, aufzug',
  sectionWords: 'abschnitt, brief, abenteuer',
  captionWords: 'seite, abb, abbildung, tafel, tabelle',
  finalSuffixes: 'und letztes',
  frontTitles: 'vorwort, vorrede, einleitung',
  storyTitles: 'prolog, epilog, vorspiel, nachspiel',
  backTitles: 'nachwort, anhang, anmerkungen, schluss, schluß',
  contentsTitles: 'inhalt, inhaltsverzeichnis',
  numberWords: {
    units: `ein eins erst, zwei, drei dritt, vier, fünf, sechs sech, sieben sieb, acht, neun, zehn,
      elf eilf, zwölf`,
    tens: 'zwanzig, dreißig dreissig, vierzig, fünfzig, sechzig, siebzig, achtzig, neunzig, hundert',
    affixes: 'und, t, st, e, er, es',
  },
};
