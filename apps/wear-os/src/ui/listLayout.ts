import type { WatchScreen } from '@reader/protocol';
import type { ReactNode } from 'react';
import { getContentTop } from './Screen';
import { ROW_HEIGHT } from './theme';

export const ITEM_GAP = 4;
const SQUARE_BOTTOM_PADDING = 8;

export interface ListItem {
  key: string;
  /** Defaults to `ROW_HEIGHT`. Known heights let a list open at any item without measuring. */
  height?: number;
  renderContent: () => ReactNode;
}

export type PositionedItem = Required<ListItem> & { top: number };

interface ListLayout {
  positionedItems: PositionedItem[];
  padding: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
  maxOffset: number;
}

/** On a round screen the padding lets the last item scroll to the center. */
export function computeListLayout(items: readonly ListItem[], screen: WatchScreen): ListLayout {
  const isRound = screen.shape === 'round';
  const padding = {
    paddingTop: getContentTop(screen),
    paddingBottom: isRound ? (screen.height - ROW_HEIGHT) / 2 - ITEM_GAP : SQUARE_BOTTOM_PADDING,
    paddingHorizontal: Math.round(screen.width * (isRound ? 0.072 : 0.05)),
  };
  const positionedItems: PositionedItem[] = [];
  let top = padding.paddingTop;
  for (const { key, height = ROW_HEIGHT, renderContent } of items) {
    positionedItems.push({ key, height, renderContent, top });
    top += height + ITEM_GAP;
  }
  const maxOffset = Math.max(top + padding.paddingBottom - screen.height, 0);
  return { positionedItems, padding, maxOffset };
}
