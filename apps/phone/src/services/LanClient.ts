import type { WatchScanner } from './WatchScanner';

/** Finds Wear OS watches by mDNS and connects to them by TCP. */
export type LanClient = WatchScanner;
