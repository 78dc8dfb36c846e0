import type { SheetPresenter } from '@reader/phone/src/services/SheetPresenter';
import { closeScreen } from '@reader/phone/src/ui/closeScreen';
import type { PropsWithChildren, ReactNode } from 'react';

function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <div className="sheet-overlay" role="dialog" aria-modal aria-label="Sheet">
      <button className="sheet-scrim" aria-label="Close sheet" onClick={closeScreen} />
      <div className="sheet">{children}</div>
    </div>
  );
}

/** The browser has no native sheet, so this one is drawn over a transparent route. */
export const browserSheetPresenter: SheetPresenter = {
  screenOptions: { presentation: 'transparentModal' },
  Container: SheetContainer,
};
