import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { closeScreen } from '../../../ui/closeScreen';
import { Sheet } from '../../../ui/Sheet';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { spacing } from '../../../ui/tokens';
import { useLibrary } from '../../library/LibraryContext';
import { type BookProps, withRouteBook } from '../../library/withRouteBook';
import { useChapters } from '../withRouteChapters';
import { parseChapterRange, type RangeBound } from './parseChapterRange';

function RangeForm({ book }: BookProps): ReactNode {
  const { t } = useTranslation(['bookDetail', 'common']);
  const { chapterCount } = book;
  const chapters = useChapters(book).value ?? [];
  const selection = useLibrary().getChapterSelection(book.id);
  const { firstNumber = '1', lastNumber = String(chapterCount) } = useLocalSearchParams<{
    firstNumber?: string;
    lastNumber?: string;
  }>();
  const [firstText, setFirstText] = useState(firstNumber);
  const [lastText, setLastText] = useState(lastNumber);
  const { first, last } = parseChapterRange(firstText, lastText, chapterCount);
  const range = first.error || last.error ? [] : chapters.slice(first.index, last.index + 1);

  function describeBound({ index, error }: RangeBound): Pick<TextFieldProps, 'hint' | 'error'> {
    if (error) return { error: t(`range.${error}`, { chapterCount }) };
    return { hint: chapters[index]?.title };
  }

  function selectRange(): void {
    selection.selectChapters(
      'range',
      range.map(({ id }) => id),
    );
    closeScreen();
  }

  const count = range.length;
  const footer = (
    <Button
      label={count > 0 ? t('range.select', { count }) : t('range.selectNothing')}
      isDisabled={count === 0}
      onPress={selectRange}
    />
  );
  return (
    <Sheet title={t('range.title')} footer={footer}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            autoFocus
            selectTextOnFocus
            inputMode="numeric"
            label={t('range.first')}
            value={firstText}
            onChangeText={setFirstText}
            {...describeBound(first)}
          />
        </View>
        <View style={styles.field}>
          <TextField
            selectTextOnFocus
            inputMode="numeric"
            label={t('range.last')}
            value={lastText}
            onChangeText={setLastText}
            {...describeBound(last)}
          />
        </View>
      </View>
    </Sheet>
  );
}

export const RangeSheet = withRouteBook(RangeForm);

const styles = StyleSheet.create({
  // The height has room for two lines below each field, so that typing does not resize the sheet.
  fields: { minHeight: 122, flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
