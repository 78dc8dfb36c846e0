import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

/** Observable in-memory state that only its owner can set. Components read it with `useStore`. */
export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>;
