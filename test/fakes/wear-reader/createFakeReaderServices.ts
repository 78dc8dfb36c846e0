import type { HapticEffect } from '@reader/common/src/services/Haptics';
import type { ReaderServices } from '@reader/wear-os/src/services/ReaderServices';
import { createStore } from 'zustand/vanilla';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakeReaderServices(
  options: Pick<ReaderServices, 'fileStore' | 'screen' | 'locale'>,
) {
  const rotaryListeners = new Set<(detentCount: number) => void>();
  const backListeners = new Set<() => boolean>();
  const lifecycle = createStore(() => ({ isForeground: true }));
  /** What the reader has asked of the operating system. */
  const system = { isKeptAwake: false, exitCount: 0, hapticEffects: [] as HapticEffect[] };

  const services: ReaderServices = {
    ...options,
    uses24HourClock: options.locale !== 'en-US',
    lifecycle,
    input: {
      addRotaryListener: (listener) => addListener(rotaryListeners, listener),
      addBackListener: (listener) => addListener(backListeners, listener),
    },
    haptics: { playEffect: (effect) => void system.hapticEffects.push(effect) },
    setKeepAwake(isEnabled) {
      system.isKeptAwake = isEnabled;
    },
    exitApp() {
      system.exitCount++;
    },
  };

  return {
    services,
    lifecycle,
    system,
    rotateCrown: (detentCount: number) => {
      for (const listener of [...rotaryListeners]) listener(detentCount);
    },
    pressBack: () => {
      if (![...backListeners].some((listener) => listener())) services.exitApp();
    },
  };
}
