export { RangeSheet as default } from '../../../features/chapters/selection/RangeSheet';
