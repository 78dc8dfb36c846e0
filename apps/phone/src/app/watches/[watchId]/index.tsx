export { WatchDetailScreen as default } from '../../../features/watches/detail/WatchDetailScreen';
