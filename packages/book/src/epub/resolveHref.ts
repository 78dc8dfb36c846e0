import { attempt } from 'es-toolkit';

/** Returns the archive path, with any `#fragment`, of a link in the file at `basePath`. */
export function resolveHref(href: string, basePath: string): string {
  // Some generators leave a literal "%" in a link.
  const [, decodedHref] = attempt(() => decodeURIComponent(href));
  const target = decodedHref ?? href;
  if (target.startsWith('#')) return basePath + target;
  const segments = target.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of target.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}
