import { router } from 'expo-router';

/** Goes back, or to the Library when a link or a notification opened the screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
