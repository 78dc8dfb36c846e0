export { WatchesScreen as default } from '../../features/watches/list/WatchesScreen';
