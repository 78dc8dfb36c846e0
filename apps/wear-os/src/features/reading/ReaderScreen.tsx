import { createPageLayout } from '@reader/common/src/page/createPageLayout';
import type { WatchBook } from '@reader/protocol';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useReaderState } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { useRotarySteps } from '../../ui/rotaryHooks';
import { Screen } from '../../ui/Screen';
import { GestureHint } from './GestureHint';
import { BoundaryNotice, PageErrorNotice } from './notices';
import { PageView } from './PageView';
import { countFittingLines, countVisibleLines, createScrollLayout } from './scrollLayout';
import { useAutoPaging } from './useAutoPaging';
import { usePositionSaving } from './usePositionSaving';
import { useReadingSession } from './useReadingSession';

/** Lines beyond the visible ones that scrolling loads, so that they enter from under the footer. */
const OVERSCAN_LINE_COUNT = 2;

function OpenBook({ book }: { book: WatchBook }): ReactElement {
  const { screen } = useServices();
  const prefs = useReaderState((state) => state.prefs);
  const pageShape = useReaderState((state) => state.pageShape);
  const isScrolling = prefs.autoPageMode === 'scroll';

  const layout = useMemo(
    () =>
      isScrolling ? createScrollLayout(screen, prefs) : createPageLayout(screen, prefs, pageShape),
    [isScrolling, screen, prefs, pageShape],
  );
  const stepsPerScreen = isScrolling ? countVisibleLines(screen, layout) : 1;
  const neighborCount = isScrolling ? stepsPerScreen + OVERSCAN_LINE_COUNT : 0;
  const session = useReadingSession(book, layout, neighborCount);
  usePositionSaving(book.id, session, isScrolling);
  const { position, hasFailed } = useStore(session.state);
  const page = hasFailed ? null : (position?.page ?? null);

  const { status, setIsPaused } = useAutoPaging(prefs.autoPageMode !== 'off' && page !== null);
  // A line before a paragraph break takes longer, which keeps the scroll speed constant.
  const stepSize = isScrolling && page ? page.height / layout.lineHeight : 1;
  const stepDurationMs = (prefs.autoPageSeconds * 1_000 * stepSize) / stepsPerScreen;
  useEffect(() => {
    if (status !== 'running') return;
    const timer = setTimeout(() => void session.turnPages(1), stepDurationMs);
    return () => clearTimeout(timer);
  }, [status, session, page, stepDurationMs]);

  function moveManually(stepCount: number): void {
    setIsPaused(true);
    void session.turnPages(stepCount);
  }
  useRotarySteps(moveManually);

  function scrollByScreen(direction: 1 | -1): void {
    const lines = position?.nearbyPages ?? [];
    const topIndex = lines.findIndex((line) => line === page);
    const passedLines = direction > 0 ? lines.slice(topIndex) : lines.slice(0, topIndex).reverse();
    moveManually(direction * countFittingLines(passedLines, screen, layout));
  }

  if (hasFailed) return <PageErrorNotice book={book} onRetry={() => void session.loadPosition()} />;
  if (!position) return <Screen />;
  if (!page) return <BoundaryNotice book={book} offset={position.offset} onTurn={moveManually} />;
  return (
    <PageView
      bookId={book.id}
      page={page}
      scrollingLines={isScrolling ? position.nearbyPages : null}
      layout={layout}
      status={status}
      stepDurationMs={stepDurationMs}
      onTurn={isScrolling ? scrollByScreen : moveManually}
      onPauseChange={setIsPaused}
    />
  );
}

export function ReaderScreen({ book }: { book: WatchBook }): ReactElement {
  const hasSeenGestureHint = useReaderState((state) => state.hasSeenGestureHint);
  return hasSeenGestureHint ? <OpenBook book={book} /> : <GestureHint />;
}
