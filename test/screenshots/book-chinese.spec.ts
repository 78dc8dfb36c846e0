import { createFile, createGbkNovelFile } from '../support/bookFiles';
import { test } from '../support/PhoneScreens';

test.use({ locale: 'zh-CN' });

test.beforeEach(({ simulator }) => simulator.openPage());

test('Library and Import in Chinese', async ({ screens }) => {
  await screens.captureScreen('zh-library-empty');
  await screens.pickBooks([
    createGbkNovelFile('江上夜行', 300),
    createGbkNovelFile('山中故人来信', 24),
    createFile('笔记.md', ''),
  ]);
  await screens.captureScreen('zh-import-batch-result', '已添加 2 本书');
  await screens.pressButton('完成');
  await screens.captureScreen('zh-library');
});

test('Book Detail, preview and editor in Chinese', async ({ screens }) => {
  await screens.importBook(createGbkNovelFile('江上夜行', 2_000));
  await screens.captureScreen('zh-book-detail');

  await screens.pressButton(/预览第2章/);
  await screens.selectOption('手表效果');
  await screens.captureScreen('zh-book-preview');
  await screens.pressButton('返回');

  await screens.pressButton('编辑章节');
  await screens.getTextBox('章节正文').click({ position: { x: 20, y: 170 } });
  await screens.captureScreen('zh-editor');
  await screens.pressButton('重新识别');
  await screens.captureScreen('zh-editor-detect', '无匹配');
});
