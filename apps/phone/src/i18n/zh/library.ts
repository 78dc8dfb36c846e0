import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { library as englishCatalog } from '../en/library';

export const library: ChineseCatalog<typeof englishCatalog> = {
  importBooks: '导入图书',
  search: '搜索书库',
  bookCount_other: '{{count, number}} 本书',
  empty: {
    title: '把书戴在手腕上',
    message: '添加 TXT、Markdown 或 EPUB 文件，发送到手表，不带手机也能读。',
    importFirstBook: '导入第一本书',
    setUpWatch: '设置手表',
    sampleText:
      '晋太元中，武陵人捕鱼为业。缘溪行，忘路之远近。忽逢桃花林，夹岸数百步，中无杂树，芳草鲜美，落英缤纷。渔人甚异之，复前行，欲穷其林。林尽水源，便得一山，山有小口，仿佛若有光。便舍船，从口入。',
  },
  noResults: { title: '没有找到图书', message: '没有书名或作者包含“{{query}}”。' },
  sort: {
    title: '排序方式',
    button: '排序方式：{{order}}',
    orders: { recent: '最近添加', title: '书名', author: '作者' },
  },
  copy: {
    saved: '已保存到 {{watchName}}',
    partial: '{{watchName}} · {{savedChapterCount, number}}/{{chapterCount, number}} 章',
    outdated: '{{watchName}} · 需更新',
  },
  transfer: {
    queued: '正在等待 {{watchName}}',
    sending: '正在发送到 {{watchName}}',
    awaitingConfirm: '{{watchName}} 正在保存',
    failed: '{{watchName}} · 发送中断',
  },
  reading: {
    onWatch: '正在 {{watchName}} 上阅读',
    progress: '阅读进度',
    sendNext: '发送后续章节',
  },
  deletion: {
    action: '删除',
    actionForBook: '删除《{{title}}》',
    deleteBook: '删除图书',
    question: '删除《{{title}}》？',
    explanation: '这本书将从手机上删除，手表上的副本会保留。',
    deleted: '已删除《{{title}}》',
    copiesStay: '手表上的副本会保留。',
    undo: '撤销',
  },
  deletedBook: { title: '这本书已不在书库中', message: '它已从手机上删除，手表上的副本会保留。' },
};
