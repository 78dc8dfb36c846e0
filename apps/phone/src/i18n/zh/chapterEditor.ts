import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { chapterEditor as englishCatalog } from '../en/chapterEditor';

export const chapterEditor: ChineseCatalog<typeof englishCatalog> = {
  title: '编辑章节',
  undo: '撤销',
  chapterText: '章节正文',
  cursorHint: '轻点正文，选择新章节开始的位置',
  splitPreview: '新章节从“{{excerpt}}…”开始',
  split: '在此拆分',
  rename: '重命名',
  renameChapter: '重命名章节',
  titleField: '章节标题',
  merge: '与下一章合并',
  detect: '重新识别',
  goToChapter: '跳转到章节',
  splitFailure: '未能拆分章节，请移动光标后重试。',
  saveFailure: { title: '编辑尚未保存', message: '请清理手机的存储空间，然后重试。' },
  discard: {
    question: '放弃编辑？',
    explanation: '你对章节的更改尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
  detection: {
    title: '识别章节',
    hint: '这将替换当前的章节列表，可以撤销。',
    presets: {
      automatic: { name: '自动', description: '最适合这本书的方式' },
      numbered: { name: '带序号的标题', description: '第一章、二、Chapter 3' },
      markdown: { name: 'Markdown 标题', description: '以 # 或 ## 开头的行' },
      blankLines: { name: '空行', description: '以空行分隔的文本块' },
    },
    noMatches: '无匹配',
    apply_other: '使用这 {{count, number}} 章',
    applyNothing: '使用这些章节',
  },
};
