import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { common as englishCatalog } from '../en/common';

export const common: ChineseCatalog<typeof englishCatalog> = {
  back: '返回',
  close: '关闭',
  minimize: '收起',
  cancel: '取消',
  done: '完成',
  save: '保存',
  tryAgain: '重试',
  increase: '增加{{label}}',
  decrease: '减少{{label}}',
  tabs: { library: '书库', watches: '手表', settings: '设置' },
  families: { fitness: 'Garmin', phoneMaker: 'Apple Watch', openPlatform: 'Wear OS' },
  chapterCount_other: '{{count, number}} 章',
  seconds_other: '{{count}} 秒',
  minutes_other: '{{count}} 分钟',
  hours_other: '{{count, number}} 小时',
  notice: {
    queued: '正在等待手表',
    openReader: '请在手表上打开阅读器',
    sending: '正在发送第 {{chapterNumber, number}} 章，共 {{chapterCount, number}} 章',
    awaitingConfirm: '正在等待手表保存',
    saved: '已保存到手表',
    failed: '发送已中断，轻点以重试。',
    cancelled: '已取消',
    stale: '打开应用查看最新进度',
    channelName: '发送到手表',
  },
  openLibrary: '前往书库',
  loadFailure: {
    title: '无法打开书库',
    message: '没有任何内容被删除。请确认手机还有可用空间，然后重试。',
  },
  saveFailure: '最近的更改尚未保存。请清理手机的存储空间。',
  crash: { title: '出了点问题', message: '此页面已停止运行，你的图书不受影响。' },
  notFound: { title: '页面不存在', message: '你打开的链接在本应用中没有对应的页面。' },
};
