export * from './ByteStream';
export * from './gattStreams';
export {
  linkRequestSchema,
  type PairRequest,
  readHandshakeMessage,
  rejectHandshake,
  type WatchIdentity,
  watchIdentitySchema,
} from './handshakeMessages';
export { deriveDiscoveryId } from './keyDerivation';
export * from './FrameChannel';
export * from './links';
export * from './messageCodec';
export * from './pairingHandshake';
export * from './pairingKeyStorage';
export * from './Session';
export * from './sessionHandshake';
