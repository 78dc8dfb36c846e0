import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { preview as englishCatalog } from '../en/preview';

export const preview: ChineseCatalog<typeof englishCatalog> = {
  title: '预览',
  modes: { label: '预览方式', text: '正文', watch: '手表效果' },
  chapterPosition: '{{chapterNumber, number}}/{{chapterCount, number}}',
  previousChapter: '上一章',
  nextChapter: '下一章',
  passage: {
    prefix: '第',
    suffix: '部分，共 {{passageCount, number}} 部分',
    numberField: '部分序号',
    previous: '上一部分',
    next: '下一部分',
  },
  watchChoice: '手表',
  pageNumber: '第 {{pageNumber, number}} 页',
  previousPage: '上一页',
  nextPage: '下一页',
  typicalScreen: '这是常见的屏幕尺寸，在你的手表上换行可能不同。',
  readingOptions: '阅读选项',
};
