export { AddWatchScreen as default } from '../../../features/watches/setup/AddWatchScreen';
