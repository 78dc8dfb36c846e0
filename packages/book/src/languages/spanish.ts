import type { Language } from './Language';

export const spanish: Language = {
  chapterWords: 'capítulo, cap, escena, canto, tratado, tranco',
  partWords: 'parte, libro, tomo, acto, jornada',
  sectionWords: 'sección, carta, lección, cuento',
  captionWords: 'página, pág, figura, tabla, nota',
  finalSuffixes: 'y último',
  frontTitles: 'prefacio, introducción, advertencia, al lector',
  storyTitles: 'prólogo, epílogo',
  backTitles: 'apéndice, conclusión, notas',
  contentsTitles: 'índice, contenido, tabla de contenidos',
  numberWords: {
    units: `un primer, dos segund, tres tercer terci, cuatro cuart, cinco quint, seis sext,
      siete séptim sétim, ocho octav, nueve noven non, diez dieci décim, once undécim,
      doce duodécim, trece, catorce, quince`,
    tens: `veint vigésim, treinta trigésim, cuarenta cuadragésim, cincuenta quincuagésim,
      sesenta sexagésim, setenta septuagésim, ochenta octogésim, noventa nonagésim,
      cien ciento centésim`,
    affixes: 'o, a, e, i, y',
  },
};
