import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { setup as englishCatalog } from '../en/setup';

export const setup: ChineseCatalog<typeof englishCatalog> = {
  title: '你用的是哪种手表？',
  subtitle: '一个书库，适用于所有手表。',
  guideTitle: '设置 {{family}}',
  summaries: {
    fitness: '在 Garmin Connect 中配对，再安装阅读器',
    phoneMaker: '通过 Watch App 安装阅读器',
    openPlatform: '安装阅读器，再核对配对码',
  },
  stepNumber: '第 {{number}} 步',
  steps: {
    garminPair: {
      title: '在 Garmin Connect 中配对',
      text: '手表通过 Garmin 的应用连接手机，请不要卸载它。',
    },
    garminInstall: {
      title: '安装阅读器',
      text: '在 Connect IQ 商店获取电子书阅读器，并等待手表同步。',
    },
    garminFind: {
      title: '查找手表',
      text: '轻点“查找我的手表”。如果打开了 Garmin Connect，请在其中选择你的手表。',
    },
    applePair: { title: '保持配对', text: '图书通过 iPhone 与手表现有的配对传输。' },
    appleInstall: {
      title: '安装阅读器',
      text: '打开 iPhone 上的 Watch App，在“可用 App”中找到电子书阅读器并安装。',
    },
    appleOpen: { title: '打开一次', text: '之后即使阅读器没有打开，也能收到图书。' },
    wearInstall: { title: '安装阅读器', text: '在手表的 Play 商店中获取电子书阅读器。' },
    wearOpen: {
      title: '在手表上开始配对',
      text: '打开电子书阅读器，轻点“配对手机”。连接同一 Wi-Fi 时速度最快。',
    },
    wearCompare: { title: '核对配对码', text: '两个屏幕都会显示六位数字。如果一致，请分别确认。' },
  },
  permissionsTitle: '手机可能请求的权限',
  permissions: {
    bluetooth: { title: '蓝牙或附近的设备', text: '用于查找手表并发送图书。' },
    localNetwork: { title: '本地网络', text: '用于在同一 Wi-Fi 下更快地发送。' },
    location: {
      title: '位置信息（Android 11 及更早版本）',
      text: '系统要求蓝牙搜索必须有此权限。本应用不会读取你的位置。',
    },
    notifications: { title: '通知', text: '用于在你使用其他应用时显示进度。不允许也能发送。' },
    liveActivities: { title: '实时活动', text: '用于在锁定屏幕上显示进度。不允许也能发送。' },
  },
  permissionNote: '手机可能会请求蓝牙和网络权限，仅用于连接手表。',
  modelsTitle: '支持的手表',
  models: {
    forerunner: { title: 'Forerunner', text: '70、165、170、255、265、570、955、965 和 970' },
    outdoor: {
      title: '户外手表',
      text: 'fēnix 7 及更新机型、fēnix E、epix (Gen 2)、epix Pro、Enduro 3 和 Instinct 3 AMOLED',
    },
    venu: { title: 'Venu 和 vívoactive', text: 'Venu 2、3、4、Sq 2 和 X1；vívoactive 5 和 6' },
    specialist: {
      title: '高尔夫、潜水、航空和 MARQ',
      text: 'Approach S50 和 S70；Descent G2 和 Mk3；D2 Air X10、Mach 1 和 Mach 2；MARQ (Gen 2)',
    },
    apple: { title: 'watchOS 10 或更高版本', text: 'Series 4 及更新机型、SE 和 Ultra' },
    wear: { title: 'Wear OS 3 或更高版本', text: '如 Pixel Watch、Galaxy Watch 4 及更新机型' },
  },
  modelsFooter: {
    fitness: '不支持更早的机型和单色屏机型。',
    phoneMaker: '如果有多块手表，图书会发送到你正佩戴的那一块。',
    openPlatform:
      '部分机型只能通过 Wi-Fi 接收。不支持 HarmonyOS、Zepp OS、Tizen 等其他系统的手表。',
  },
  findWatch: '查找我的手表',
  findAnother: '查找其他手表',
  installOn: '在 {{name}} 上安装阅读器',
  notFound: '没有找到新的手表。请检查各个步骤后重试。',
  readerStillMissing: '手表上还没有阅读器。安装可能需要几分钟。',
  needsIphone: {
    summary: '只能搭配 iPhone 使用',
    title: 'Apple Watch 需要 iPhone',
    message:
      'Apple Watch 无法与 Android 手机配对。如需在上面阅读，请在与它配对的 iPhone 上安装电子书阅读器。',
  },
};
