import type { Language } from './Language';

export const japanese: Language = {
  chapterWords: '章, 話, 回, 場',
  partWords: '部, 巻, 編, 幕',
  sectionWords: '節, 篇, 夜, 信',
  frontTitles: '序, 序文, まえがき, はしがき, はじめに, 前書き',
  storyTitles: '序章, 終章, 最終章, 最終話, プロローグ, エピローグ, 幕間, 閑話, 番外編',
  backTitles: 'あとがき, 後書き, おわりに, 解説, 付録',
  contentsTitles: '目次',
};
