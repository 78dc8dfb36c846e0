import { measureText } from './FontMetrics';
import type { PageLayout } from './PageLayout';
import type { Segment, SegmentReader } from './SegmentReader';

export const HYPHEN = '-';

/**
 * Consumes the segments that fit into `maxWidth` and returns them joined. It consumes at least
 * one grapheme cluster, so that pagination always advances.
 */
export function fillLine(reader: SegmentReader, maxWidth: number, layout: PageLayout): Segment {
  const { metrics, fontSize } = layout;
  const line: Segment = { text: '', breakType: 'optional' };
  let freeWidth = maxWidth;

  while (reader.segment && line.breakType !== 'required') {
    const { text, breakType } = reader.segment;
    const advance = measureText(text, metrics, fontSize);
    if (advance > freeWidth || breakType === 'hyphen') {
      const textAtLineEnd = breakType === 'hyphen' ? text + HYPHEN : text.trimEnd();
      const overflows = measureText(textAtLineEnd, metrics, fontSize) > freeWidth;
      if (overflows && line.text !== '') break;
      if (overflows && reader.splitSegment()) continue;
    }
    line.text += text;
    line.breakType = breakType;
    freeWidth -= advance;
    reader.consumeSegment();
  }
  return line;
}
