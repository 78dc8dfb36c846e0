import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { bookImport as englishCatalog } from '../en/bookImport';

export const bookImport: ChineseCatalog<typeof englishCatalog> = {
  title: '导入',
  progress: '导入进度',
  importing: '正在导入',
  imported: '已加入书库',
  stages: {
    detectEncoding: '识别编码',
    parse: '解析正文',
    splitChapters: '划分章节',
    save: '正在加入书库',
  },
  stepDone: '已完成',
  waiting: '等待中',
  cancelled: '已取消',
  tryAnotherFile: '换一个文件',
  batch: {
    importing: '正在导入第 {{fileNumber, number}} 本，共 {{fileCount, number}} 本',
    added_other: '已添加 {{count, number}} 本书',
    noneAdded: '没有添加图书',
    failed_other: '有 {{count, number}} 个文件无法导入。',
  },
  duplicate: {
    title: '书库中已有这本书',
    message: '你之前导入过这个文件，书名是《{{title}}》。',
    openBook: '打开图书',
  },
  pickerFailure: { title: '无法打开文件', message: '请确认文件已下载，且手机还有可用空间。' },
  failures: {
    emptyFile: { title: '文件为空', message: '文件里没有可阅读的文字。' },
    fileTooLarge: {
      title: '文件太大',
      message: '每本书最大为 {{maxFileSize}}，请拆分成几个较小的文件。',
    },
    unsupportedFormat: {
      title: '不支持此文件类型',
      message: '请选择文本（.txt）、Markdown（.md）或 EPUB（.epub）文件。',
    },
    binaryFile: { title: '这似乎不是文本文件', message: '如果你确定这是一本书，请手动选择编码。' },
    damagedArchive: { title: 'EPUB 已损坏', message: '部分内容缺失或无法读取，请重新下载。' },
    archiveTooLarge: { title: 'EPUB 太大', message: '解压后超过了 {{maxInflatedSize}}。' },
    drmProtected: {
      title: '这本书受版权保护',
      message: '带 DRM 的图书只能在购书平台的应用中打开，请选择无 DRM 的版本。',
    },
    imagesOnly: {
      title: '这本书没有文字',
      message: '书中的页面都是图片（如漫画或扫描件），请选择文字版。',
    },
    storageFull: { title: '手机存储空间已满', message: '请清理一些空间，然后重试。' },
    unreadable: { title: '无法读取文件', message: '如果文件在云盘中，请先下载到手机。' },
    unexpected: { title: '导入未完成', message: '出了点问题，你的书库没有变化。' },
  },
  encoding: {
    title: '文本编码',
    hint: '请选择显示正常的一项。',
    choose: '选择编码',
    useEncoding: '使用 {{name}}',
    question: '更改编码？',
    explanation: '这本书将重新导入，章节编辑会被重置。再次发送即可更新手表上的内容。',
    change: '更改',
  },
};
