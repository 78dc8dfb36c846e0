import { getCoverColor } from '@reader/common/src/design/coverColors';
import type { ReactNode } from 'react';
import { CoverArt, type CoverArtProps } from './CoverArt';
import { getCoverPattern } from './coverPatterns';

export interface CoverProps extends Omit<CoverArtProps, 'color' | 'pattern'> {
  /** Determines the color and the pattern. */
  bookId: string;
}

export function Cover({ bookId, ...artProps }: CoverProps): ReactNode {
  return <CoverArt color={getCoverColor(bookId)} pattern={getCoverPattern(bookId)} {...artProps} />;
}
