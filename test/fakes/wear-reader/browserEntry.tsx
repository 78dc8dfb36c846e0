import type { IncomingTransfer } from '@reader/protocol';
import { ReaderApp } from '@reader/wear-os/src/ReaderApp';
import { registerRootComponent } from 'expo';
import { create, createStore } from 'zustand';
import { createTestWatch, type TestWatch, type TestWatchOptions } from './createTestWatch';

const useLaunch = create<{ watch: TestWatch | null; count: number }>(() => ({
  watch: null,
  count: 0,
}));

async function createBrowserWatch(options: TestWatchOptions) {
  const watch = await createTestWatch(options);
  // A test holds a transfer at any progress by setting this state.
  const state = createStore<{ incoming: IncomingTransfer | null }>(() => ({ incoming: null }));
  return { ...watch, receiver: { ...watch.receiver, state } };
}

declare global {
  interface Window {
    testWatch: Awaited<ReturnType<typeof createBrowserWatch>>;
    launchTestWatch(options: TestWatchOptions): Promise<void>;
  }
}

window.launchTestWatch = async (options) => {
  window.testWatch = await createBrowserWatch(options);
  useLaunch.setState(({ count }) => ({ watch: window.testWatch, count: count + 1 }));
};

registerRootComponent(function TestWatchRoot() {
  const { watch, count } = useLaunch();
  return watch && <ReaderApp key={count} {...watch} />;
});
