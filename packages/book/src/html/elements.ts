function createNameSet(names: string): Set<string> {
  return new Set(names.split(/\s+/));
}

/** Elements whose content is not part of the reading text. `rt` and `rp` are ruby annotations. */
export const HIDDEN_ELEMENTS = createNameSet(
  'head title script style template iframe rt rp annotation annotation-xml',
);

/** Elements with a blank line before and after them. */
export const PARAGRAPH_ELEMENTS =
  createNameSet(`p h1 h2 h3 h4 h5 h6 blockquote pre ul ol dl table figure
  section article aside header footer nav details address body center main hgroup`);

/** Elements on a line of their own. */
export const LINE_ELEMENTS = createNameSet('div li dt dd tr caption figcaption summary');

/** Elements that have no closing tag. */
export const VOID_ELEMENTS = createNameSet('br col hr img input link meta path source wbr');

const INLINE_ELEMENTS =
  createNameSet(`a abbr audio b big cite code colgroup del em font html i ins kbd
  mark picture q rb ruby s samp small span strike strong sub sup svg tbody td tfoot th thead time tt
  u var video`);

const KNOWN_ELEMENTS = new Set([
  ...HIDDEN_ELEMENTS,
  ...PARAGRAPH_ELEMENTS,
  ...LINE_ELEMENTS,
  ...VOID_ELEMENTS,
  ...INLINE_ELEMENTS,
]);

export function isKnownElement(name: string): boolean {
  return KNOWN_ELEMENTS.has(name);
}
