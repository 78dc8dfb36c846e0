import { type Handler, Parser, type ParserOptions } from 'htmlparser2';
import type { Task } from '../Task';
import { MARKUP_WINDOW_LENGTH, splitIntoWindows } from '../text/windows';

export interface XmlElement {
  /** Lower case, without a namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  parent: XmlElement | undefined;
  /** Includes the text of descendants, except ruby annotations. */
  text: string;
}

/** Returns the elements named `name`, in document order. */
export type ElementFinder = (name: string) => XmlElement[];

export function* parseXml(
  source: string,
  options: ParserOptions = { xmlMode: true },
): Task<ElementFinder> {
  const elementsByName = new Map<string, XmlElement[]>();
  const findElements: ElementFinder = (name) => elementsByName.get(name) ?? [];
  let element: XmlElement | undefined;
  const handler: Partial<Handler> = {
    onopentag: (qualifiedName, attributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      element = { name, attributes, parent: element, text: '' };
      if (!elementsByName.has(name)) elementsByName.set(name, []);
      findElements(name).push(element);
    },
    ontext: (text) => {
      if (element) element.text += text;
    },
    onclosetag: () => {
      if (element?.parent && element.name !== 'rt') element.parent.text += element.text;
      element = element?.parent;
    },
  };
  const parser = new Parser(handler, options);
  for (const [xml, fraction] of splitIntoWindows(source, MARKUP_WINDOW_LENGTH)) {
    parser.write(xml);
    yield fraction;
  }
  parser.end();
  return findElements;
}

export function findAncestors(element: XmlElement, name: string): XmlElement[] {
  const ancestors: XmlElement[] = [];
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (ancestor.name === name) ancestors.push(ancestor);
  }
  return ancestors;
}

/** Tests an attribute that holds a space-separated list. */
export function hasToken(element: XmlElement, attribute: string, token: string): boolean {
  return element.attributes[attribute]?.split(/\s+/).includes(token) ?? false;
}
