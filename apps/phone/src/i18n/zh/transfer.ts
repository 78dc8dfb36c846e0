import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { transfer as englishCatalog } from '../en/transfer';

export const transfer: ChineseCatalog<typeof englishCatalog> = {
  progress: '传输进度',
  queued: {
    fitness: '手表靠近后会自动开始发送。',
    phoneMaker: 'iPhone 会在后台发送，你可以离开此页面。',
    openPlatform: '在手表上打开电子书阅读器，就会自动开始发送。',
    otherTransfer: '正在等待这块手表的上一项传输完成。',
    openReader: '手表上打开电子书阅读器后，会立即开始发送。',
  },
  timeLeft: '还需约 {{duration}}。{{hint}}',
  keepReaderOpen: '请保持阅读器打开。',
  canLeave: '你可以离开此页面。',
  awaitingConfirm: '内容已全部送达，手表正在校验。',
  saved_other: '{{count, number}} 章已就绪，不带手机也能阅读。',
  cancelled: '你可以随时继续发送。',
  bytes: '已发送 {{sent}} · 已接收 {{acked}} / {{total}}',
  resumePoint: '已送达 {{ackedChapterCount, number}} / {{chapterCount, number}} 章',
  resume: '继续发送',
  chapterStatus: { received: '已接收', sending: '正在发送', queued: '等待中', notSent: '未发送' },
  allChapters: '全部 {{count, number}} 章',
  settingsTitle: '如果发送卡住，请调小数值',
  remedies: {
    readerStorePage: '更新阅读器',
    garminConnectStorePage: '更新 Garmin Connect',
  },
  errors: {
    unreachable: { title: '无法连接手表', message: '请将手表靠近手机，然后重试。' },
    connectionLost: { title: '连接已中断', message: '请将手表靠近手机，并保持阅读器打开。' },
    bluetoothOff: { title: '无法连接手表', message: '请打开手机的蓝牙，然后重试。' },
    permissionDenied: {
      title: '无法连接手表',
      message: '请允许本应用使用蓝牙和附近的设备，然后重试。',
    },
    locationOff: {
      title: '找不到你的手表',
      message: '请开启手机的位置信息，或将手机和手表连接到同一网络。',
    },
    notOnSameNetwork: {
      title: '找不到你的手表',
      message: '请将手机和手表连接到同一网络，或同时打开两者的蓝牙。',
    },
    garminConnectMissing: {
      title: '需要 Garmin Connect',
      message: '请在手机上安装并在其中配对手表，然后重试。',
    },
    readerMissing: { title: '手表上没有阅读器', message: '请在手表上安装电子书阅读器，然后重试。' },
    readerNotOpen: {
      title: '阅读器没有打开',
      message: '请在手表上打开电子书阅读器并停留在该界面，然后重试。',
    },
    noReply: { title: '手表没有回应', message: '请在手表上重新打开电子书阅读器，然后重试。' },
    garminNoReply: {
      title: '手表没有回应',
      message:
        '消息已发出，但没有收到回应。这是 Garmin Connect 的已知问题，请更新或重启该应用后重试。',
    },
    storageFull: { title: '手表空间已满', message: '请在手表的阅读器中删除一本书，腾出空间。' },
    phoneAppOutdated: {
      title: '请更新手机上的应用',
      message: '手表上的阅读器版本更新。请在手机的应用商店中更新电子书阅读器。',
    },
    watchAppOutdated: {
      title: '请更新手表上的应用',
      message: '手表上的阅读器版本过旧，请更新后重试。',
    },
    dataCorrupted: { title: '部分内容已损坏', message: '手表已丢弃这部分内容，重试时会重新发送。' },
    noConfirmation: {
      title: '手表没有确认保存',
      message: '这本书可能尚未保存。请在手表上打开电子书阅读器，然后重试。',
    },
    phoneStorage: { title: '无法准备这本书', message: '请确认手机还有可用空间，然后重试。' },
  },
  missing: { title: '这项传输已不存在', message: '相关的图书或手表已被移除，或已有更新的传输。' },
};
