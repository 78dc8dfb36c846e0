import type { IncomingTransfer, WatchBook } from '@reader/protocol';
import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { ReaderState } from '../storage/readerStateFormat';
import type { ReaderRuntime } from './startReaderRuntime';

export const RuntimeContext = createContext<ReaderRuntime | null>(null);

export function useRuntime(): ReaderRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useReaderState<Value>(selectValue: (state: ReaderState) => Value): Value {
  return useStore(useRuntime().store.state, selectValue);
}

export function useBooks(): readonly WatchBook[] {
  return useStore(useRuntime().receiver.library.state, (state) => state.books);
}

export function useIncomingTransfer(): IncomingTransfer | null {
  return useStore(useRuntime().receiver.state, (state) => state.incoming);
}

export function useWakeLock(isEnabled: boolean): void {
  const { acquireWakeLock } = useRuntime();
  useEffect(() => (isEnabled ? acquireWakeLock() : undefined), [acquireWakeLock, isEnabled]);
}
