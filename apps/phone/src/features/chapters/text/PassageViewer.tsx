import type { TextRange } from '@reader/protocol';
import { Fragment, type ReactNode, useCallback, useState } from 'react';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { BookReadState } from '../../library/BookReadState';
import { PassagePager } from './PassagePager';
import { countPassages, type Passage, readPassage } from './passages';
import { useTextReader } from './useTextReader';

interface PassageViewerProps {
  bookId: string;
  /** Give the viewer a new `key` when this range changes. */
  chapter: TextRange;
  renderPassage: (passage: Passage) => ReactNode;
}

/** Shows one passage of a chapter, with a pager if the chapter has several. */
export function PassageViewer({ bookId, chapter, renderPassage }: PassageViewerProps): ReactNode {
  const readText = useTextReader(bookId);
  const [passageIndex, setPassageIndex] = useState(0);
  const passage = useAsyncValue(
    useCallback(
      () => readPassage(chapter, passageIndex, readText),
      [chapter, passageIndex, readText],
    ),
  );
  const passageCount = countPassages(chapter);
  return (
    <>
      {passageCount > 1 && (
        <PassagePager index={passageIndex} passageCount={passageCount} onChange={setPassageIndex} />
      )}
      {passage.value ? (
        <Fragment key={passage.value.startOffset}>{renderPassage(passage.value)}</Fragment>
      ) : (
        <BookReadState {...passage} />
      )}
    </>
  );
}
