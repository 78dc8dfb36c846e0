import { createContext, use } from 'react';
import type { PhoneRuntime } from './PhoneRuntime';

export const RuntimeContext = createContext<PhoneRuntime | null>(null);

export function useRuntime(): PhoneRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}
