import type { ReadableStore } from '@reader/platform';

export type AppLifecycle = ReadableStore<{ isForeground: boolean }>;
