import { takeRightWhile } from 'es-toolkit';
import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { ROUTE_PRESENTATIONS } from '../shell/routePresentations';

/**
 * Returns a function that leaves the Import screen for Book Detail. A shared file can arrive over
 * other modals, which close too: iOS would present every screen above them as a page sheet.
 */
export function useOpenImportedBook(): (bookId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (bookId) => {
      const routes = navigation.getState()?.routes ?? [];
      router.dismiss(takeRightWhile(routes, ({ name }) => name in ROUTE_PRESENTATIONS).length);
      router.navigate(`/books/${bookId}`);
    },
    [navigation],
  );
}
