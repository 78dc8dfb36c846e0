import { type Encoding, getEncodingName, previewEncodings } from '@reader/book';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CheckCircle } from '../../../ui/CheckCircle';
import { Group } from '../../../ui/Group';
import { Sheet } from '../../../ui/Sheet';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { BookReadState } from '../../library/BookReadState';
import { sortPreviews } from './sortPreviews';

interface EncodingSheetProps {
  /** Its identity must be stable. */
  readBytes: () => Promise<Uint8Array>;
  currentEncoding?: string;
  onChoose: (encoding: Encoding) => void;
}

/** Shows the same passage of a file in every supported encoding. */
export function EncodingSheet({
  readBytes,
  currentEncoding,
  onChoose,
}: EncodingSheetProps): ReactNode {
  const { t } = useTranslation('bookImport');
  const [choice, setChoice] = useState<Encoding>();
  const previews = useAsyncValue(
    useCallback(
      async () => sortPreviews(await previewEncodings(await readBytes()), currentEncoding),
      [readBytes, currentEncoding],
    ),
  );
  const checkedEncoding = choice ?? currentEncoding;

  const footer = (
    <Button
      label={
        choice ? t('encoding.useEncoding', { name: getEncodingName(choice) }) : t('encoding.choose')
      }
      isDisabled={checkedEncoding === currentEncoding}
      onPress={() => choice && onChoose(choice)}
    />
  );
  return (
    <Sheet title={t('encoding.title')} subtitle={t('encoding.hint')} footer={footer}>
      {previews.value ? (
        <Group>
          {previews.value.map(({ encoding, name, text }) => (
            <Touchable
              key={encoding}
              role="radio"
              aria-checked={encoding === checkedEncoding}
              onPress={() => setChoice(encoding)}
              style={styles.row}
            >
              <View style={styles.text}>
                <AppText variant="captionLabel" color="secondaryText">
                  {name}
                </AppText>
                <AppText variant="chapterTitle" numberOfLines={2}>
                  {text}
                </AppText>
              </View>
              <CheckCircle isChecked={encoding === checkedEncoding} />
            </Touchable>
          ))}
        </Group>
      ) : (
        <BookReadState {...previews} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
