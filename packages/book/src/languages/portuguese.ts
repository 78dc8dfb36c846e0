import type { Language } from './Language';

export const portuguese: Language = {
  chapterWords: 'capítulo, cena, scena, canto',
  partWords: 'parte, livro, tomo, volume, ato, acto',
  sectionWords: 'seção, secção, carta, conto',
  captionWords: 'página, figura, tabela, nota',
  finalSuffixes: 'e último',
  frontTitles: 'prefácio, introdução, introducção, advertência, ao leitor',
  storyTitles: 'prólogo, epílogo',
  backTitles: 'posfácio, apêndice, conclusão, notas',
  contentsTitles: 'índice, sumário',
  numberWords: {
    units: `um primeir, dois duas segund, três terceir, quatro quart, cinco quint, seis sext,
      sete sétim, oito oitav, nove non, dez décim, onze undécim, doze duodécim, treze,
      catorze quatorze, quinze, dezesseis dezasseis, dezessete dezassete, dezoito,
      dezenove dezanove`,
    tens: `vinte vigésim, trinta trigésim, quarenta quadragésim, cinquenta quinquagésim,
      sessenta sexagésim, setenta septuagésim, oitenta octogésim, noventa nonagésim,
      cem cento centésim`,
    affixes: 'o, a, e',
  },
};
