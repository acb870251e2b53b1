import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ErrorHint } from '@/components/ui/hint';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { useFormatters } from '@/hooks/use-formatters';
import { countNoteLength, MAX_NOTE_LENGTH } from '@/lib/visit-form';
import { fontFamilies } from '@/tamagui.config';

/** Has no `maxLength`, which counts UTF-16 units and silently cuts pasted text. */
export function NoteField({ note, onChange }: { note: string; onChange: (note: string) => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = countNoteLength(note);
  const isTooLong = length > MAX_NOTE_LENGTH;

  return (
    <YStack gap="$rowGap">
      <Card>
        <TextInput
          multiline
          scrollEnabled={false}
          aria-label={t('visit.note')}
          accessibilityHint={t('visit.noteLength', { length, limit: MAX_NOTE_LENGTH })}
          placeholder={t('visit.notePlaceholder')}
          value={note}
          onChangeText={onChange}
          textAlignVertical="top"
          style={{
            minHeight: 120,
            paddingHorizontal: 14,
            paddingTop: 14,
            fontFamily: fontFamilies.reading,
            fontSize: 17,
            lineHeight: 27,
          }}
        />
        <XStack justify="space-between" px={14} pt={4} pb={10} aria-hidden>
          <Text variant="meta">{t('visit.note')}</Text>
          <Text variant={isTooLong ? 'metaStrong' : 'meta'} color={isTooLong ? '$accent' : '$muted'}>
            {`${formatNumber(length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
          </Text>
        </XStack>
      </Card>
      {isTooLong && <ErrorHint text={t('errors.note_too_long')} />}
    </YStack>
  );
}
