import { createFile, createGbkNovelFile } from '../support/bookFiles';
import { test } from '../support/BookScreens';

test.use({ locale: 'zh-CN' });

test('Library and Import in Chinese', async ({ books }) => {
  await books.captureScreen('zh-library-empty');
  await books.pickBooks([
    createGbkNovelFile('江上夜行', 300),
    createGbkNovelFile('山中故人来信', 24),
    createFile('笔记.md', ''),
  ]);
  await books.expectText('已添加 2 本书');
  await books.captureScreen('zh-import-batch-result');
  await books.getButton('完成').click();
  await books.captureScreen('zh-library');
});

test('Book Detail, preview and editor in Chinese', async ({ books }) => {
  await books.importBook(createGbkNovelFile('江上夜行', 2_000));
  await books.captureScreen('zh-book-detail');

  await books.getButton(/预览第2章/).click();
  await books.getRadio('手表效果').click();
  await books.captureScreen('zh-book-preview');
  await books.goBack();

  await books.getButton('编辑章节').click();
  await books.getTextBox('章节正文').click({ position: { x: 20, y: 170 } });
  await books.captureScreen('zh-editor');
  await books.getButton('重新识别').click();
  await books.expectText('无匹配');
  await books.captureScreen('zh-editor-detect');
});
