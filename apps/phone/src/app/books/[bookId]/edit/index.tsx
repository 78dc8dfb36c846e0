export { ChapterEditorScreen as default } from '../../../../features/chapters/editor/ChapterEditorScreen';
