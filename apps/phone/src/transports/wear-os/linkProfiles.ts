import type { FlowControl, WearLinkKind } from '@reader/protocol';

interface LinkProfile {
  windowBytes: number;
  /** The rate that an estimate assumes. */
  typicalBytesPerSecond: number;
  /** The rate that a timeout assumes. */
  minBytesPerSecond: number;
}

const LINK_PROFILES: Record<WearLinkKind, LinkProfile> = {
  wifi: { windowBytes: 131_072, typicalBytesPerSecond: 200_000, minBytesPerSecond: 20_000 },
  ble: { windowBytes: 32_768, typicalBytesPerSecond: 15_000, minBytesPerSecond: 1_000 },
};
/** The sender's four attempts outlast a session's idle timeout, so an absent watch fails none. */
const BASE_TIMEOUT_MS = 15_000;
const SETUP_SECONDS = 1;

export function getFlowControl(kind: WearLinkKind): FlowControl {
  const { windowBytes, minBytesPerSecond } = LINK_PROFILES[kind];
  return {
    windowBytes,
    getTimeoutMs: (byteCount) => BASE_TIMEOUT_MS + (byteCount / minBytesPerSecond) * 1_000,
  };
}

export function estimateLinkSeconds(kind: WearLinkKind, payloadBytes: number): number {
  return SETUP_SECONDS + payloadBytes / LINK_PROFILES[kind].typicalBytesPerSecond;
}
