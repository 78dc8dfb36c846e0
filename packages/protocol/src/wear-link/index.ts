export * from './ByteStream';
export {
  type ConnectRequest,
  linkRequestSchema,
  type PairRequest,
  readHandshakeMessage,
  rejectHandshake,
  type WatchIdentity,
  watchIdentitySchema,
} from './handshakeMessages';
export { deriveDiscoveryId } from './keyDerivation';
export * from './LinkChannel';
export * from './links';
export * from './messageCodec';
export * from './pairingHandshake';
export * from './pairingKeyStorage';
export * from './Session';
export * from './sessionHandshake';
