import { DomUtils, parseDocument } from 'htmlparser2';

export type XmlElement = ReturnType<typeof DomUtils.findAll>[number];
export type XmlParent = XmlElement | ReturnType<typeof parseDocument>;

export function parseXml(source: string): XmlParent {
  return parseDocument(source, { xmlMode: true });
}

/** Ignores the namespace prefix and the letter case; `name` is lower case. */
export function hasName(element: XmlElement, name: string): boolean {
  return element.name.slice(element.name.indexOf(':') + 1).toLowerCase() === name;
}

export function findElements(parent: XmlParent, name: string): XmlElement[] {
  return DomUtils.findAll((element) => hasName(element, name), parent.children);
}

export function findElement(parent: XmlParent, name: string): XmlElement | null {
  return DomUtils.findOne((element) => hasName(element, name), parent.children);
}

export function findElementText(parent: XmlParent, name: string): string | undefined {
  const element = findElement(parent, name);
  return element ? DomUtils.textContent(element) : undefined;
}

/** Tests an attribute that holds a space-separated list. */
export function hasToken(element: XmlElement, attribute: string, token: string): boolean {
  return element.attribs[attribute]?.split(/\s+/).includes(token) ?? false;
}
