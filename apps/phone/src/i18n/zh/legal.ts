import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { legal as englishCatalog } from '../en/legal';

export const legal: ChineseCatalog<typeof englishCatalog> = {
  privacy: {
    title: '隐私声明',
    lead: '电子书阅读器不收集任何数据。它没有账号、广告和统计分析，也没有服务器。',
  },
  terms: { title: '使用条款', lead: '本条款与你获取电子书阅读器的应用商店的条款同时适用。' },
  sections: {
    phone: {
      title: '在你的手机上',
      text: '你的图书、章节修改、阅读位置、手表和设置只保存在本应用中。它们和配对密钥都不会进入云备份，因此请保留图书的原始文件。',
    },
    watch: {
      title: '在手机与手表之间',
      text: '你发送的章节和阅读选项会传到手表，阅读位置和手表的可用空间会传回手机。Apple Watch 使用 Apple 的连接，Garmin 手表使用 Garmin 的连接，Wear OS 手表则通过你的 Wi-Fi 或蓝牙加密传输。',
    },
    purchases: {
      title: '购买',
      text: '付款由 App Store 或 Google Play 按其隐私政策处理。本应用只知道你拥有哪种方案，不会获得你的姓名或付款信息。',
    },
    deletion: {
      title: '删除数据',
      text: '删除图书会将它从手机上移除，卸载应用会移除整个书库。手表上的副本会保留，直到你在手表上删除。',
    },
    books: {
      title: '你的图书',
      text: '你导入的文件仍归你所有。请只导入你有权复制到自己设备上的图书。',
    },
    plans: {
      title: '免费与付费',
      text: '首次同步免费。一次同步指一次经手表确认的传输，失败的传输不计在内。之后的同步需要月度、年度或终身方案。导入、编辑和阅读始终免费。',
    },
    renewal: {
      title: '续订与取消',
      text: '确认购买时会从你的商店账户扣款。除非你在当前周期结束前至少 24 小时在商店账户中取消，否则订阅会自动续订。取消后可使用到周期结束，手表上的图书之后仍可阅读。终身方案只需付费一次。',
    },
    refunds: {
      title: '恢复购买与退款',
      text: '通过“恢复购买”，可以在使用同一商店账户的其他手机上启用你的方案。退款由 App Store 或 Google Play 决定。',
    },
    warranty: {
      title: '兼容性',
      text: '并非所有手表都受支持，建议在购买前用免费同步试一试。在法律允许的范围内，本应用按现状提供。你作为消费者的法定权利不受影响。',
    },
  },
};
