import { createGbkNovelFile } from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

test.use({ locale: 'zh-CN' });

test('Sending in Chinese', async ({ screens, simulator }) => {
  await screens.openPicker(createGbkNovelFile('江湖夜雨', 2_000));
  await screens.captureScreen('zh-picker', '只选接下来 5 章');
  await simulator.setCondition('Garmin', 'Slow link', true);
  await screens.pressButton('发送到 Forerunner 265');
  await screens.captureScreen('zh-transfer-sending', '正在发送第 2 章');
  await simulator.setCondition('Phone', 'Bluetooth on', false);
  await screens.captureScreen('zh-transfer-failed', '蓝牙已关闭');
  await screens.pressButton('收起');
  await screens.pressButton('返回');
  await screens.openTab('手表');
  await screens.captureScreen('zh-watches', 'Pixel Watch 3');
  await screens.pressButton(/Forerunner 265/);
  await screens.captureScreen('zh-watch-detail', '可用空间');
});

test('Location off in Chinese', async ({ screens, simulator }) => {
  await simulator.openPage('/watches?os=android');
  await simulator.setCondition('Phone', 'Location off', true);
  await screens.captureScreen('zh-watches-location-off', '需要开启位置信息');
});

test('Settings in Chinese', async ({ screens, simulator }) => {
  await simulator.openPage('/settings');
  await screens.captureScreen('zh-settings', '免费方案');
  await screens.pressButton(/阅读选项/);
  await screens.captureScreen('zh-reading-options', '文字亮度');
  await screens.pressButton('返回');
  await screens.pressButton('Wear OS');
  await screens.captureScreen('zh-setup-wear-os', '核对配对码');
  await screens.pressButton('关闭');
  await screens.pressButton('查看方案或恢复购买');
  await screens.captureScreen('zh-paywall', '以每年 $9.99 订阅');
  await simulator.phone.getByRole('link', { name: '隐私声明' }).click();
  await screens.captureScreen('zh-privacy', '在你的手机上');
});
