import { Fragment } from 'react';
import type { SheetPresenter } from '../services/SheetPresenter';
import { radii } from '../ui/tokens';

export const nativeSheetPresenter: SheetPresenter = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: radii.sheet,
  },
  Container: Fragment,
};
