import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { picker as englishCatalog } from '../en/picker';

export const picker: ChineseCatalog<typeof englishCatalog> = {
  title: '发送到手表',
  duration: '约 {{duration}}',
  alreadyOnWatch: '已在这块手表上',
  sendTo: '发送到 {{name}}',
  sendAnyway: '仍然发送',
  sendFitting_other: '发送放得下的 {{count, number}} 章',
  freeSync: '首次同步免费，不限章节数。',
  searching: '正在查找你的手表…',
  noWatch: '还没有配对的手表。你用的是哪一种？',
  longSend: 'Garmin 接收较慢，建议每次只发几章。',
  selectNext_other: '只选接下来 {{count}} 章',
  partlyFits:
    '所选的 {{chapterCount, number}} 章中，这块手表只放得下 {{fittingCount, number}} 章。',
  watchFull: '手表空间已满。请在手表的阅读器中删除一本书。',
  checkAgain: '重新检查',
  missingFont: '这块手表没有{{script}}的字体，文字会显示为方框。请尝试将手表设为这本书的语言。',
  unknownFont: '许多 Garmin 手表会把{{script}}显示为方框。请确认手表的语言与这本书一致。',
  fontCheck: {
    idle: '检查手表',
    waiting: '请在手表上打开阅读器…',
    failed: '没有回应，重新检查',
  },
  scripts: {
    latin: '拉丁字母',
    cyrillic: '西里尔字母',
    greek: '希腊字母',
    han: '汉字',
    kana: '日文',
    hangul: '韩文',
    thai: '泰文',
    arabic: '阿拉伯文',
    hebrew: '希伯来文',
    other: '书中部分文字',
  },
  settingsSummary_other: '分块 {{chunkSize}} · 每批 {{count}} 章',
  settingsHint: '数值越大越快，越小越稳定',
  refusals: {
    failed: '未能开始发送。请确认手机还有可用空间，然后重试。',
    storageFull: '手表的空间刚刚变得不足。请在阅读器中删除一本书，或少发几章。',
  },
};
