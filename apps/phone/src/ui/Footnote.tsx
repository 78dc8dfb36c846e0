import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';

/** Small centered print, such as the terms below a button. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" isCentered isTabular>
      {children}
    </AppText>
  );
}
