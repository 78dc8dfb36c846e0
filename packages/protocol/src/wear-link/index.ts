export * from './ByteStream';
export * from './links';
