import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PhoneConnection } from '../../connection/PhoneConnection';
import { useRuntime } from '../../runtime/RuntimeContext';
import { TextButton } from '../../ui/buttons';
import { MessageScreen } from '../../ui/MessageScreen';

function EmptyMessage(props: { isPaired: boolean; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('wear');
  return (
    <MessageScreen
      icon={LibraryBig}
      title={t('bookshelf.emptyTitle')}
      body={t(props.isPaired ? 'bookshelf.emptyPaired' : 'bookshelf.emptyUnpaired')}
    >
      {props.children}
    </MessageScreen>
  );
}

function EmptyMessageWithAction({ connection }: { connection: PhoneConnection }): ReactElement {
  const { t } = useTranslation('wear');
  const { navigator } = useRuntime();
  const isPaired = useStore(connection.state, (state) => state.isPaired);
  return (
    <EmptyMessage isPaired={isPaired}>
      <TextButton
        label={t(isPaired ? 'phone.title' : 'phone.pair')}
        tone={isPaired ? 'neutral' : 'primary'}
        onPress={() => navigator.pushRoute({ name: isPaired ? 'phone' : 'pairing' })}
      />
    </EmptyMessage>
  );
}

export function EmptyBookshelf(): ReactElement {
  const { connection } = useRuntime();
  return connection ? (
    <EmptyMessageWithAction connection={connection} />
  ) : (
    <EmptyMessage isPaired />
  );
}
