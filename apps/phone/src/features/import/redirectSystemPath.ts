import { isGarminReturnUrl } from '../../services/isGarminReturnUrl';

const DOCUMENT_URL_PATTERN = /^(?:file|content):/i;

/**
 * Keeps the router from opening URLs that are not routes: `DocumentSource` imports a document,
 * and the Garmin module reads its own URL. Null means no navigation.
 */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  const { path, initial: isLaunchUrl } = event;
  if (!DOCUMENT_URL_PATTERN.test(path) && !isGarminReturnUrl(path)) return path;
  return isLaunchUrl ? '/' : null;
}
