export { ReadingOptionsScreen as default } from '../../features/settings/ReadingOptionsScreen';
