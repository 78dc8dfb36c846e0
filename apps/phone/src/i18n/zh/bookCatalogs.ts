export { forms } from './forms';
