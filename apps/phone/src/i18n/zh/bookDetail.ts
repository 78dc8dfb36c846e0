import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { bookDetail as englishCatalog } from '../en/bookDetail';

export const bookDetail: ChineseCatalog<typeof englishCatalog> = {
  wordCount_other: '{{count, number}}\u00a0字',
  options: '图书选项',
  renameBook: '修改书名',
  renameTitle: '修改书名：{{title}}',
  titleField: '书名',
  chapters: '章节',
  editChapters: '编辑章节',
  search: '搜索章节',
  noResults: { title: '没有找到章节', message: '没有章节标题包含“{{query}}”。' },
  selection: {
    label: '要发送的章节',
    all: '全选',
    none: '不选',
    next: '后续 {{count, number}} 章',
    range: '范围…',
  },
  previewChapter: '预览{{title}}',
  marks: { reading: '正在阅读', saved: '已在手表上', outdated: '手表上的需更新' },
  send_other: '发送 {{count, number}} 章',
  nothingSelected: '请选择要发送的章节',
  range: {
    title: '选择范围',
    first: '从',
    last: '到',
    outOfRange: '请输入 1 到 {{chapterCount, number}} 之间的数字。',
    reversed: '结束章节不能早于起始章节。',
    select_other: '选择 {{count, number}} 章',
    selectNothing: '选择章节',
  },
};
