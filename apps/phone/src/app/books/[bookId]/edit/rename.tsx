export { RenameChapterSheet as default } from '../../../../features/chapters/editor/RenameChapterSheet';
