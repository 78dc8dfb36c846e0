export { ChapterJumpScreen as default } from '../../../../features/chapters/editor/ChapterJumpScreen';
