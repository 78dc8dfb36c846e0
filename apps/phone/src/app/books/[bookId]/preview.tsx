export { ChapterPreviewScreen as default } from '../../../features/preview/ChapterPreviewScreen';
