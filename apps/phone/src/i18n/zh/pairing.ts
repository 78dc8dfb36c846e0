import type { ChineseCatalog } from '@reader/common/src/i18n/createI18n';
import type { pairing as englishCatalog } from '../en/pairing';

export const pairing: ChineseCatalog<typeof englishCatalog> = {
  title: '配对手表',
  scanning: { title: '正在查找你的手表', message: '请在手表上打开电子书阅读器，轻点“配对手机”。' },
  found: { title: '选择你的手表', message: '轻点手表以获取配对码。' },
  scanHint: '暂未找到。请保持手表亮屏，并将两者连接到同一网络，或同时打开蓝牙。',
  connecting: { title: '正在连接', message: '请将 {{watchName}} 靠近手机。' },
  comparing: { title: '配对码一致吗？', message: '请确认 {{watchName}} 上显示相同的六位数字。' },
  awaitingWatch: { title: '请在手表上确认', message: '在 {{watchName}} 上接受配对码。' },
  paired: { title: '配对成功', message: '现在可以向 {{watchName}} 发送图书了。' },
  rejected: { title: '配对被拒绝', message: '没有共享任何内容。请在手表上重新开始配对。' },
  timeout: { title: '配对码已过期', message: '请在手表上重新开始配对，并在两个屏幕上确认。' },
  connectionLost: { title: '连接已中断', message: '请将手表靠近手机，并停留在配对界面。' },
  code: '配对码 {{digits}}',
  confirm: '配对码一致',
  reject: '不一致',
};
