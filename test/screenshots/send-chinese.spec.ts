import { createGbkNovelFile } from '../support/bookFiles';
import { test } from '../support/sending/sendFlowTest';

test.use({ locale: 'zh-CN' });

test('Sending in Chinese', async ({ flow, simulator }) => {
  await flow.openPicker(createGbkNovelFile('江湖夜雨', 2_000));
  await flow.captureScreen('zh-picker', '只选接下来 5 章');
  await simulator.setCondition('Garmin', 'Slow link', true);
  await flow.pressButton('发送到 Forerunner 265');
  await flow.captureScreen('zh-transfer-sending', '正在发送第 2 章');
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await flow.captureScreen('zh-transfer-failed', '蓝牙已关闭');
  await flow.pressButton('收起');
  await flow.pressButton('返回');
  await flow.openTab('手表');
  await flow.captureScreen('zh-watches', 'Pixel Watch 3');
  await flow.pressButton(/Forerunner 265/);
  await flow.captureScreen('zh-watch-detail', '可用空间');
});

test('Settings in Chinese', async ({ flow, simulator }) => {
  await simulator.openPage('/settings');
  await flow.captureScreen('zh-settings', '免费方案');
  await flow.pressButton(/阅读选项/);
  await flow.captureScreen('zh-reading-options', '文字亮度');
  await flow.pressButton('返回');
  await flow.pressButton('Wear OS');
  await flow.captureScreen('zh-setup-wear-os', '核对配对码');
  await flow.pressButton('关闭');
  await flow.pressButton('查看方案或恢复购买');
  await flow.captureScreen('zh-paywall', '以每年 $9.99 订阅');
  await simulator.phone.getByRole('link', { name: '隐私声明' }).click();
  await flow.captureScreen('zh-privacy', '在你的手机上');
});
