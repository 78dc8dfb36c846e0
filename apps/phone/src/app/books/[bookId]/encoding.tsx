export { ChangeEncodingSheet as default } from '../../../features/import/encoding/ChangeEncodingSheet';
