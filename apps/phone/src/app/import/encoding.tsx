export { RetryEncodingSheet as default } from '../../features/import/encoding/RetryEncodingSheet';
