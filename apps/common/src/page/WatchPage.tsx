import type { Line, PageLayout } from '@reader/pagination';
import type { ReadingPrefs } from '@reader/protocol';
import type { ReactElement } from 'react';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { PageLines } from './PageLines';

interface WatchPageProps extends Omit<PageFrameProps, 'theme' | 'children'> {
  prefs: Pick<ReadingPrefs, 'theme' | 'brightness'>;
  /** The result of `createPageLayout` that `lines` were paginated with. */
  layout: PageLayout;
  lines: readonly Line[];
}

/** One page as the watch draws it, at the size of `screen`. The parent clips it to its shape. */
export function WatchPage({ prefs, layout, lines, ...frameProps }: WatchPageProps): ReactElement {
  return (
    <PageFrame {...frameProps} theme={prefs.theme}>
      <PageLines lines={lines} layout={layout} prefs={prefs} />
    </PageFrame>
  );
}
