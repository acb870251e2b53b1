import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { StampCell, StampPage } from '@/lib/passport/stamp-pages';

import { CompletionSeal } from './completion-seal';
import { StampSlot } from './stamp-slot';
import { STAMP_GAP, useStampGrid } from './use-stamp-grid';

/** The top of a year's card, which its `StampRow`s continue. */
export function StampPageHeader({ page: { year, stampCount } }: { page: StampPage }) {
  const { t } = useTranslation();
  return (
    <XStack
      flexWrap="wrap"
      items="baseline"
      justify="space-between"
      px={14}
      py={12}
      bg="$surface"
      borderTopLeftRadius="$card"
      borderTopRightRadius="$card"
    >
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {year}
      </Text>
      <Text variant="meta">{t('passport.stampCount', { count: stampCount })}</Text>
    </XStack>
  );
}

export function StampRow({ cells, isLastRow }: { cells: StampCell[]; isLastRow: boolean }) {
  const { stampSize } = useStampGrid();
  return (
    <XStack
      gap={STAMP_GAP}
      px={12}
      pb={12}
      bg="$surface"
      {...(isLastRow && { mb: '$cardGap', borderBottomLeftRadius: '$card', borderBottomRightRadius: '$card' })}
    >
      {cells.map((cell, index) =>
        cell.type === 'stamp' ? (
          <StampSlot key={index} place={cell.place} size={stampSize} />
        ) : (
          <CompletionSeal
            key={index}
            collection={cell.collection}
            chapterIndex={cell.chapterIndex}
            size={stampSize}
            onPress={() => router.push(`/collections/${cell.collection.id}`)}
          />
        ),
      )}
    </XStack>
  );
}
