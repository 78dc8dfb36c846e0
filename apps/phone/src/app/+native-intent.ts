export { redirectSystemPath } from '../features/import/redirectSystemPath';
