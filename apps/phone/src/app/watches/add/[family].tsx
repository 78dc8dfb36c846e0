export { SetupGuideScreen as default } from '../../../features/watches/setup/SetupGuideScreen';
