export { ChapterEditorLayout as default } from '../../../../features/chapters/editor/ChapterEditorLayout';

/** Keeps the editor below a sheet that a link opens directly. */
export const unstable_settings = { anchor: 'index' };
