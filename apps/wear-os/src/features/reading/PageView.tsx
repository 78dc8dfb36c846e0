import { READING_THEMES } from '@reader/common/src/design/readingThemes';
import { PageLines } from '@reader/common/src/page/PageLines';
import { StatusText } from '@reader/common/src/page/StatusLine';
import type { PageLayout } from '@reader/pagination';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Menu from 'lucide-react-native/icons/menu';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaderState, useRuntime } from '../../runtime/RuntimeContext';
import { useClockText } from '../../ui/useClockText';
import { CountdownFrame } from './CountdownFrame';
import type { BookPage } from './PageSource';
import { getExcerpt, getHeadingEndOffset } from './pageText';
import { getRangeFraction } from './progress';
import { ScrollingLines } from './ScrollingLines';
import { TapZone } from './TapZone';
import type { AutoPagingStatus } from './useAutoPaging';
import { usePageBookmark } from './usePageBookmark';

/** Fills a preview page at the smallest font size. */
const PREVIEW_LENGTH = 600;
const STATUS_ICON_SIZE = 11;

interface PageViewProps {
  bookId: string;
  page: BookPage;
  /** The one-line pages around `page` in scroll mode, and null otherwise. */
  scrollingLines: BookPage[] | null;
  layout: PageLayout;
  status: AutoPagingStatus;
  stepDurationMs: number;
  onTurn: (direction: 1 | -1) => void;
  onPauseChange: (isPaused: boolean) => void;
}

export function PageView(props: PageViewProps): ReactElement {
  const { bookId, page, scrollingLines, layout, status, stepDurationMs, onTurn, onPauseChange } =
    props;
  const { t } = useTranslation('wear');
  const { services, navigator } = useRuntime();
  const prefs = useReaderState((state) => state.prefs);
  const clockText = useClockText();
  const { isBookmarked, toggleBookmark } = usePageBookmark(bookId, page);
  const { accent, secondaryText } = READING_THEMES[prefs.theme];
  const { chapter } = page.part;
  const isPaused = status === 'paused';

  function openMenu(): void {
    const excerpt = getExcerpt(page, PREVIEW_LENGTH);
    navigator.pushRoute({ name: 'menu', bookId, title: chapter.title, excerpt });
  }

  function handleLongPress(): void {
    onPauseChange(true);
    toggleBookmark();
  }

  const pausedFooter = (
    <>
      <Pause size={STATUS_ICON_SIZE} color={accent} fill={accent} />
      <StatusText text={t('reader.paused')} color={accent} />
    </>
  );

  return (
    <CountdownFrame
      countdownKey={status === 'running' && !scrollingLines ? page.startOffset : null}
      durationMs={stepDurationMs}
      screen={services.screen}
      theme={prefs.theme}
      clockText={clockText}
      chapterFraction={getRangeFraction(chapter, page.endOffset)}
      beforeClock={<Menu size={STATUS_ICON_SIZE} color={secondaryText} />}
      afterClock={isBookmarked && <Bookmark size={STATUS_ICON_SIZE} color={accent} fill={accent} />}
      footer={isPaused ? pausedFooter : undefined}
    >
      {scrollingLines ? (
        <ScrollingLines
          topPage={page}
          pages={scrollingLines}
          layout={layout}
          prefs={prefs}
          durationMs={isPaused ? null : stepDurationMs}
        />
      ) : (
        <PageLines
          lines={page.lines}
          layout={layout}
          prefs={prefs}
          headingEndOffset={getHeadingEndOffset(page)}
        />
      )}
      <TapZone
        area="left"
        label={t('reader.previousPage')}
        onPress={() => onTurn(-1)}
        onLongPress={handleLongPress}
      />
      <TapZone
        area="main"
        label={t(isPaused ? 'reader.resume' : 'reader.nextPage')}
        onPress={() => (isPaused ? onPauseChange(false) : onTurn(1))}
        onLongPress={handleLongPress}
      />
      <TapZone
        area="top"
        label={t('reader.menu')}
        onPress={openMenu}
        onLongPress={handleLongPress}
      />
    </CountdownFrame>
  );
}
