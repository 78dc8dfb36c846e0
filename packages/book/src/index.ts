export type { BookFormat, Chapter, ParsedBook, TextOutline } from './book';
export { DETECTION_PRESETS, type DetectionPreset } from './chapters/findChapterStarts';
export { BOOK_FILE_EXTENSIONS, checkBookFile, MAX_FILE_BYTES } from './checkBookFile';
export { ChapterEditError, type ChapterEditErrorCode } from './edits/ChapterEditError';
export { mergeWithNextChapter } from './edits/mergeWithNextChapter';
export { redetectChapters } from './edits/redetectChapters';
export { renameChapter } from './edits/renameChapter';
export { splitChapter, type TextReader } from './edits/splitChapter';
export { type Encoding, getEncodingName, SUPPORTED_ENCODINGS } from './encoding/encodings';
export { type EncodingPreview, previewEncodings } from './encoding/previewEncodings';
export { MAX_INFLATED_BYTES } from './epub/extractFiles';
export { ImportError, type ImportErrorCode } from './ImportError';
export {
  type BookFile,
  IMPORT_STEPS,
  type ImportProgress,
  type ImportStep,
  parseBook,
  type ParseOptions,
} from './parseBook';
export { MAX_TITLE_LENGTH } from './text/titles';
