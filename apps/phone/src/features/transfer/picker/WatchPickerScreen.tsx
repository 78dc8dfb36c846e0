import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../../services/ServicesContext';
import { Sheet } from '../../../ui/Sheet';
import { useRuntime } from '../../shell/RuntimeContext';
import { TransportIssueBanners } from '../../watches/TransportIssueBanners';
import { useWatchEntries } from '../../watches/useWatchEntries';
import { type SendSelection, sendSelectionStore } from '../openWatchPicker';
import { chooseWatch } from './chooseWatch';
import { describeSelection } from './describeSelection';
import { NoWatchSheet } from './NoWatchSheet';
import { SendAdvice } from './SendAdvice';
import { SendFooter } from './SendFooter';
import { useSendCheck } from './useSendCheck';
import { WatchChoices } from './WatchChoices';

function WatchPicker({ selection }: { selection: SendSelection }): ReactNode {
  const { t, i18n } = useTranslation('picker');
  const { haptics } = useServices();
  const { settings } = useRuntime().database;
  const { bookId } = selection;
  const [chapterIds, setChapterIds] = useState(selection.chapterIds);
  const [preferredWatchId, setPreferredWatchId] = useState(
    selection.watchId ?? settings.getValue().lastUsedWatchId,
  );
  const watches = useWatchEntries();
  const watch = chooseWatch(watches, preferredWatchId);
  const check = useSendCheck({ bookId, chapterIds, watchId: watch?.id });

  function selectWatch(watchId: string): void {
    haptics.playEffect('selection');
    setPreferredWatchId(watchId);
    // The shorter selection was an offer for the previous watch.
    if (watchId !== watch?.id) setChapterIds(selection.chapterIds);
  }

  if (watches.length === 0) return <NoWatchSheet />;
  return (
    <Sheet
      title={t('title')}
      subtitle={describeSelection(chapterIds.length, check.value, i18n)}
      footer={
        watch && <SendFooter watch={watch} bookId={bookId} chapterIds={chapterIds} check={check} />
      }
    >
      {watch && <TransportIssueBanners families={[watch.family]} />}
      {watch && check.value && (
        <SendAdvice
          check={check.value}
          watch={watch}
          onSelectChapters={setChapterIds}
          onCheckAgain={check.reload}
        />
      )}
      <WatchChoices watches={watches} selectedWatchId={watch?.id} onSelect={selectWatch} />
    </Sheet>
  );
}

export function WatchPickerScreen(): ReactNode {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const { selection } = useStore(sendSelectionStore);
  // A link to this route carries no selection.
  if (selection?.bookId !== bookId) return <Redirect href={`/books/${bookId}`} />;
  return <WatchPicker selection={selection} />;
}
