import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { settings as englishCatalog } from '../en/settings';

export const settings: ChineseCatalog<typeof englishCatalog> = {
  plan: {
    names: { free: '免费方案', monthly: '月度方案', yearly: '年度方案', lifetime: '终身方案' },
    freeSyncLeft: '首次同步免费',
    freeSyncUsed: '免费同步已用完',
    unlimited: '发送不限次数',
    paidUntil: '有效期至 {{date}}',
    seePlans: '查看方案或恢复购买',
    manage: '管理订阅',
  },
  reading: {
    title: '阅读选项',
    summary: '{{theme}} · 字号 {{fontSize}}',
    theme: '主题',
    themes: { dark: '深色', sepia: '米黄', light: '浅色' },
    themeSample: '文',
    fontSize: '字号',
    lineSpacing: '行距',
    brightness: '文字亮度',
    autoPaging: '自动翻页',
    autoPageModes: { off: '关闭', page: '翻页', scroll: '滚动' },
    autoPageSeconds: '每页时长',
    seconds: '{{seconds}} 秒',
    footer: '这些选项会随图书一起发送，也可以在手表上更改。',
    scrollFooter: '这些选项会随图书一起发送。Garmin 手表会以翻页代替滚动。',
    sampleText:
      '晋太元中，武陵人捕鱼为业。缘溪行，忘路之远近。忽逢桃花林，夹岸数百步，中无杂树，芳草鲜美，落英缤纷。渔人甚异之，复前行，欲穷其林。林尽水源，便得一山，山有小口，仿佛若有光。便舍船，从口入。初极狭，才通人。复行数十步，豁然开朗。土地平旷，屋舍俨然，有良田美池桑竹之属。阡陌交通，鸡犬相闻。其中往来种作，男女衣着，悉如外人。黄发垂髫，并怡然自乐。',
  },
  defaults: {
    title: '默认传输设置',
    summary: '分块大小和每批章节数',
    intro: '新添加的手表会使用这些数值。如需更改已有的手表，请在“手表”中打开它。',
    chunkSizeFooter: '每条消息携带的文字量。越大越快，越小越稳定。',
    chaptersFooter: '手表每次保存的章节数，其余章节会自动接着发送。',
  },
  guides: '设置指南',
  about: '关于',
  version: '版本',
  privacyFooter: '本应用无需账号，也不收集任何数据。',
};
