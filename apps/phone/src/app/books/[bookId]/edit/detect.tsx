export { DetectChaptersSheet as default } from '../../../../features/chapters/editor/DetectChaptersSheet';
