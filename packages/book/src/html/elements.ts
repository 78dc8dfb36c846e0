function createNameSet(names: string): Set<string> {
  return new Set(names.split(/\s+/));
}

/** Elements whose content is not part of the reading text. `rt` and `rp` are ruby annotations. */
export const HIDDEN_ELEMENTS = createNameSet(
  'head title script style template rt rp annotation annotation-xml',
);

/** Elements with a blank line before and after them. */
export const PARAGRAPH_ELEMENTS =
  createNameSet(`p h1 h2 h3 h4 h5 h6 blockquote pre ul ol dl table figure
  section article aside header footer nav details address body center`);

/** Elements on a line of their own. */
export const LINE_ELEMENTS = createNameSet('div li dt dd tr caption figcaption summary');

export const INLINE_ELEMENTS =
  createNameSet(`a abbr audio b big br cite code del em font hr i iframe img
  input ins kbd mark picture q rb ruby s samp small source span strike strong sub sup svg path tbody td th
  thead time tt u var video wbr`);

export function isKnownElement(name: string): boolean {
  return [HIDDEN_ELEMENTS, PARAGRAPH_ELEMENTS, LINE_ELEMENTS, INLINE_ELEMENTS].some((names) =>
    names.has(name),
  );
}
