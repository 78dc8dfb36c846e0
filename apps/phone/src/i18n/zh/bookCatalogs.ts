export { bookDetail } from './bookDetail';
export { bookImport } from './bookImport';
export { chapterEditor } from './chapterEditor';
export { forms } from './forms';
export { library } from './library';
export { preview } from './preview';
