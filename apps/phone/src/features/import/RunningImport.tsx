import { IMPORT_STEPS } from '@reader/book';
import { formatPercent } from '@reader/common/src/page/ProgressBar';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { closeScreen } from '../../ui/closeScreen';
import { Group } from '../../ui/Group';
import { Hero } from '../../ui/Hero';
import { ProgressRing } from '../../ui/ProgressRing';
import { ScreenContent, ScreenFooter } from '../../ui/Screen';
import { BookCover } from '../library/BookCover';
import { useLibrary } from '../library/LibraryContext';
import { getDocumentProgress } from './importProgress';
import type { ImportJob } from './ImportQueue';
import { ImportStepRow } from './ImportStepRow';
import { useJobBook } from './useJobBook';
import { useOpenImportedBook } from './useOpenImportedBook';

/** How long the finished import stays visible, so that a small file does not flash the screen. */
const COMPLETION_DISPLAY_MS = 700;
const COMPLETE_PROGRESS = getDocumentProgress('save', 1);

/** The progress of one file. It ends in Book Detail. */
export function RunningImport({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation(['bookImport', 'common']);
  const { haptics } = useServices();
  const liveProgress = useStore(useLibrary().importQueue.progress);
  const book = useJobBook(job);
  const openBook = useOpenImportedBook();
  const isFocused = useIsFocused();
  const bookId = book?.id;
  const isReplacement = job.request.replacedBook !== undefined;
  const { stage, fraction } = book ? COMPLETE_PROGRESS : liveProgress;
  const pendingTitle = stage === 'save' ? t('stages.save') : t('importing');

  useEffect(() => {
    if (bookId === undefined || !isFocused) return;
    haptics.playEffect('success');
    const timer = setTimeout(() => {
      // The Book Detail of a replaced book is still in the stack, and now shows the new book.
      if (isReplacement) router.dismissTo(`/books/${bookId}`);
      else openBook(bookId);
    }, COMPLETION_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [bookId, haptics, isFocused, isReplacement, openBook]);

  const picture = (
    <ProgressRing fraction={fraction} label={t('progress')}>
      {book ? (
        <BookCover book={book} width={72} />
      ) : (
        <AppText variant="largeTitle" isTabular maxFontSizeMultiplier={1.3}>
          {formatPercent(fraction)}
        </AppText>
      )}
    </ProgressRing>
  );
  return (
    <>
      <ScreenContent hasFooter>
        <View style={styles.hero}>
          <Hero
            picture={picture}
            title={book ? t('imported') : pendingTitle}
            message={job.request.sourceDocument.fileName}
          />
        </View>
        <Group>
          {IMPORT_STEPS.map((step) => (
            <ImportStepRow key={step} step={step} currentStage={stage} />
          ))}
        </Group>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common:cancel')}
          variant="secondary"
          isDisabled={book !== undefined}
          onPress={closeScreen}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
});
