import fc from 'fast-check';
import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { getLineWidth, measureText, type PageLayout, paginateText } from '.';

/** Three lines of ten characters. */
const squareLayout: PageLayout = {
  screen: { shape: 'square', width: 100, height: 30 },
  insets: { top: 0, bottom: 0, edge: 0 },
  metrics: { unitsPerEm: 1, advanceByCodePoint: {}, fallbackRanges: [], defaultAdvance: 1 },
  fontSize: 10,
  glyphHeight: 10,
  lineHeight: 10,
  paragraphSpacing: 0,
  blankLineSpacing: 0,
};
const roundLayout: PageLayout = {
  ...squareLayout,
  screen: { shape: 'round', width: 100, height: 100 },
  insets: { top: 10, bottom: 10, edge: 0 },
};

function getLines(text: string, layout = squareLayout) {
  return paginateText(text, layout).flatMap((page) => page.lines);
}

function getLineTexts(text: string, layout = squareLayout) {
  return getLines(text, layout).map((line) => line.text);
}

describe('line breaking', () => {
  it.each([
    ['breaks between words', 'The fog had lifted', ['The fog', 'had lifted']],
    ['lets a trailing space overhang', 'had lifted at ten', ['had lifted', 'at ten']],
    ['breaks after a dash', 'ago—nevermore', ['ago—', 'nevermore']],
    ['breaks at a line feed', 'Fog.\nWind.', ['Fog.', 'Wind.']],
    ['drops indentation', '  Fog.\n\u3000\u3000Wind.', ['Fog.', 'Wind.']],
    ['draws a tab as a space', 'a\tb', ['a b']],
    ['hyphenates a word that exceeds a line', 'circumstances', ['circum-', 'stances']],
    ['adds no hyphen to a number', '123456789012', ['1234567890', '12']],
    [
      'starts no line with Chinese punctuation',
      '一二三四五六七八九十。',
      ['一二三四五六七八九', '十。'],
    ],
  ])('%s', (_name, text, expected) => {
    expect(getLineTexts(text)).toEqual(expected);
  });

  it('keeps a grapheme cluster whole when it exceeds a line', () => {
    const cluster = `e${'\u0301'.repeat(12)}`;

    expect(getLineTexts(cluster + cluster)).toEqual([cluster, cluster]);
  });

  it('moves a word to a wider line instead of splitting it', () => {
    expect(getLineTexts('watched', roundLayout)).toEqual(['', 'watched']);
  });

  it('gives each line of a round screen the width of its chord', () => {
    const lengths = getLineTexts('字'.repeat(64), roundLayout).map((text) => text.length);

    expect(lengths).toEqual([6, 8, 9, 9, 9, 9, 8, 6]);
  });
});

describe('vertical layout', () => {
  it('adds the spacing for a line feed and for a blank line', () => {
    const layout = { ...roundLayout, paragraphSpacing: 3, blankLineSpacing: 7 };

    expect(getLines('a\nb\n\nc', layout).map((line) => line.top)).toEqual([10, 23, 40]);
  });

  it('centers a full page between the insets', () => {
    const layout = { ...squareLayout, lineHeight: 14 };

    expect(getLines('字'.repeat(20), layout).map((line) => line.top)).toEqual([3, 17]);
  });

  it('places one line on a screen that is too low for it', () => {
    expect(paginateText('a\nb', { ...squareLayout, glyphHeight: 99 })).toHaveLength(2);
  });

  it('rejects a lineHeight of zero', () => {
    expect(() => paginateText('a', { ...squareLayout, lineHeight: 0 })).toThrow(
      'layout.lineHeight must be positive, got 0',
    );
  });
});

describe('pages', () => {
  it('returns no page for an empty text', () => {
    expect(paginateText('', squareLayout)).toEqual([]);
  });

  it('adds baseOffset to every offset', () => {
    expect(paginateText('Fog.\nWind.', squareLayout, 500)).toMatchObject([
      { startOffset: 500, endOffset: 510, lines: [{ startOffset: 500 }, { startOffset: 505 }] },
    ]);
  });

  it('advances on every page of 600 unbreakable characters', () => {
    const pages = paginateText('x'.repeat(600), squareLayout);

    expect(pages.map((page) => page.endOffset - page.startOffset)).toEqual(Array(20).fill(30));
  });

  it('draws each of 600 unbreakable characters once', () => {
    expect(getLineTexts('x'.repeat(600), roundLayout).join('')).toBe('x'.repeat(600));
  });
});

describe('any text at any size', () => {
  const anyText = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.string({ unit: 'binary' }),
        fc.lorem(),
        fc.constantFrom(' ', '\n', '\n\n', '“достопримечательность,”', '他说：「好。」', '👩‍👩‍👧'),
      ),
      { maxLength: 60 },
    )
    .map((segments) => segments.join(''));
  const anyLayout = fc
    .tuple(fc.constantFrom(squareLayout, roundLayout), fc.integer({ min: 4, max: 32 }))
    .map(([layout, fontSize]) => ({
      ...layout,
      fontSize,
      glyphHeight: fontSize,
      lineHeight: fontSize * 1.3,
      blankLineSpacing: fontSize / 2,
    }));

  it('covers the text with consecutive pages', () => {
    fc.assert(
      fc.property(anyText, anyLayout, (text, layout) => {
        const pages = paginateText(text, layout);

        expect(pages.map((page) => text.slice(page.startOffset, page.endOffset)).join('')).toBe(
          text,
        );
      }),
    );
  });

  it('draws every visible character once', () => {
    const stripSeparators = (text: string) => text.replace(/[\s\p{Cc}-]/gu, '');
    fc.assert(
      fc.property(anyText, anyLayout, (text, layout) => {
        expect(stripSeparators(getLineTexts(text, layout).join(''))).toBe(stripSeparators(text));
      }),
    );
  });

  it('exceeds the width of a line only with a single grapheme cluster', () => {
    fc.assert(
      fc.property(anyText, anyLayout, (text, layout) => {
        const overflowingLines = getLines(text, layout).filter(
          (line) =>
            collectGraphemes(line.text).length > 1 &&
            measureText(line.text, layout.metrics, layout.fontSize) >
              getLineWidth(layout, line.top),
        );

        expect(overflowingLines).toEqual([]);
      }),
    );
  });
});
