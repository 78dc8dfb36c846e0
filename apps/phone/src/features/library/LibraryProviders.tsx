import type { PropsWithChildren, ReactNode } from 'react';

/** Provides the state that several book screens share. */
export function LibraryProviders({ children }: PropsWithChildren): ReactNode {
  return children;
}
