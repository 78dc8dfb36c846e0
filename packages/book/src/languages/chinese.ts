import type { Language } from './Language';

export const chinese: Language = {
  chapterWords: '章, 回, 话, 話, 场, 場, 出, 齣, 折',
  partWords: '卷, 部, 部分, 集, 册, 冊, 编, 編, 幕',
  sectionWords: '节, 節, 篇, 则, 則, 讲, 講, 课, 課',
  captionWords: '页, 頁, 图, 圖, 表, 步, 名, 次, 年',
  frontTitles: '序, 序言, 自序, 原序, 前言, 引言',
  storyTitles: `序章, 序幕, 楔子, 引子, 尾声, 尾聲, 终章, 終章, 番外, 番外篇, 外传, 外傳, 大结局,
    大結局, 上架感言, 请假条, 請假條`,
  backTitles: '后记, 後記, 跋, 附录, 附錄, 完本感言, 完结感言, 完結感言',
  contentsTitles: '目录, 目錄',
};
