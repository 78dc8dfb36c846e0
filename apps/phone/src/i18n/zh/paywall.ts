import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { paywall as englishCatalog } from '../en/paywall';

export const paywall: ChineseCatalog<typeof englishCatalog> = {
  title: '继续阅读',
  freeSyncUsed: '你的免费同步已用完。',
  freeSyncReserved: '一项未完成的传输正在占用你的免费同步。',
  benefits: {
    books: '发送图书，不限数量',
    watches: '你的每块手表都能用',
    privacy: '无需账号，没有广告和跟踪',
  },
  plansLabel: '方案',
  plans: {
    monthly: { name: '月度', period: '每月自动续订', action: '以每月 {{price}} 订阅' },
    yearly: { name: '年度', period: '每年自动续订', action: '以每年 {{price}} 订阅' },
    lifetime: { name: '终身', period: '一次付费', action: '以 {{price}} 购买' },
  },
  subscriptionTerms: '订阅会自动续订，可随时在商店账户中取消。\n手表上的图书始终可以阅读。',
  lifetimeTerms: '通过商店账户一次付费，不会续订。\n适用于你的每一块手表。',
  restore: '恢复购买',
  terms: '使用条款',
  privacy: '隐私声明',
  loading: '正在获取价格',
  notices: {
    pending: '购买正在等待批准，通过后即可发送。',
    failed: '购买未成功。请检查付款方式后重试。',
    storeUnreachable: '无法连接商店。请检查网络后重试。',
    nothingToRestore: '没有可恢复的有效方案。请确认使用的是同一个商店账户。',
  },
  success: {
    title: '一切就绪',
    message: '现在可以向你的每块手表发送任意数量的图书。',
    continuing: '感谢支持，马上为你发送所选章节。',
    continue: '继续',
  },
};
