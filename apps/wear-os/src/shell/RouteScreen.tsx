import type { ReactNode } from 'react';
import { BookshelfScreen } from '../features/bookshelf/BookshelfScreen';
import { DeleteBookScreen } from '../features/bookshelf/DeleteBookScreen';
import { DeleteBooksScreen } from '../features/bookshelf/DeleteBooksScreen';
import { ContentsScreen } from '../features/contents/ContentsScreen';
import { RemoveBookmarkScreen } from '../features/contents/RemoveBookmarkScreen';
import { ForgetPhoneScreen } from '../features/phone/ForgetPhoneScreen';
import { PairingScreen } from '../features/phone/PairingScreen';
import { PhoneScreen } from '../features/phone/PhoneScreen';
import { ReceivingScreen } from '../features/phone/ReceivingScreen';
import { MenuScreen } from '../features/reading/MenuScreen';
import { ReaderScreen } from '../features/reading/ReaderScreen';
import { AutoPagingScreen } from '../features/settings/AutoPagingScreen';
import { PageShapeScreen } from '../features/settings/PageShapeScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StepperScreen } from '../features/settings/StepperScreen';
import { ThemeScreen } from '../features/settings/ThemeScreen';
import type { Route } from '../runtime/Navigator';
import { useBooks, useRuntime } from '../runtime/RuntimeContext';

export function RouteScreen({ route }: { route: Route }): ReactNode {
  const { connection } = useRuntime();
  const book = useBooks().find(({ id }) => 'bookId' in route && id === route.bookId);

  switch (route.name) {
    case 'bookshelf':
      return <BookshelfScreen />;
    case 'deleteBooks':
      return <DeleteBooksScreen />;
    case 'deleteBook':
      return book && <DeleteBookScreen book={book} />;
    case 'reader':
      return book && <ReaderScreen book={book} />;
    case 'menu':
      return book && <MenuScreen book={book} title={route.title} excerpt={route.excerpt} />;
    case 'contents':
      return book && <ContentsScreen book={book} />;
    case 'removeBookmark':
      return <RemoveBookmarkScreen {...route} />;
    case 'settings':
      return <SettingsScreen excerpt={route.excerpt} />;
    case 'stepper':
      return <StepperScreen setting={route.setting} excerpt={route.excerpt} />;
    case 'theme':
      return <ThemeScreen excerpt={route.excerpt} />;
    case 'pageShape':
      return <PageShapeScreen excerpt={route.excerpt} />;
    case 'autoPaging':
      return <AutoPagingScreen />;
    case 'receiving':
      return <ReceivingScreen />;
    case 'phone':
      return connection && <PhoneScreen connection={connection} />;
    case 'pairing':
      return connection && <PairingScreen connection={connection} />;
    case 'forgetPhone':
      return connection && <ForgetPhoneScreen connection={connection} />;
  }
}
