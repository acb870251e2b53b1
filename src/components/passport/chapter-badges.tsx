import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ChapterProgress, CollectionProgress } from '@/lib/progress';
import { formatChapterNumeral } from '@/lib/roman-numeral';

import { CompletionSeal } from './completion-seal';
import { useStampGrid } from './use-stamp-grid';

const MAX_BADGE_SIZE = 66;
const MAX_COLUMN_COUNT = 5;
const BADGE_GAP = 2;

interface ChapterRingProps {
  progress: ChapterProgress;
  chapterIndex: number;
  size: number;
}

function ChapterRing({ progress, chapterIndex, size }: ChapterRingProps) {
  const { t } = useTranslation();
  const title = useFormatters().formatText(progress.chapter.title);
  const numeral = formatChapterNumeral(chapterIndex);
  const visited = progress.visitedCount;
  const total = progress.chapter.placeIds.length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('collection.chapterLabel', { numeral, title, visited, total })}
      style={{ padding: 3 }}
    >
      <ProgressRing fraction={visited / total} size={size - 6} strokeWidth={2.5}>
        <Text variant="metaStrong" fontFamily="$heading" maxFontSizeMultiplier={1.2}>
          {numeral}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.2}>{`${visited}/${total}`}</Text>
      </ProgressRing>
    </View>
  );
}

/** A seal for each completed chapter, and a progress ring for each other one. */
export function ChapterBadges({ progress: { collection, chapters } }: { progress: CollectionProgress }) {
  const cellWidth = useStampGrid().rowWidth / Math.min(chapters.length, MAX_COLUMN_COUNT);
  const size = Math.min(MAX_BADGE_SIZE, Math.floor(cellWidth) - BADGE_GAP);
  return (
    <XStack flexWrap="wrap" justify="space-around" rowGap={6}>
      {chapters.map((progress, index) =>
        progress.isComplete ? (
          <CompletionSeal key={index} collection={collection} chapterIndex={index} size={size} />
        ) : (
          <ChapterRing key={index} progress={progress} chapterIndex={index} size={size} />
        ),
      )}
    </XStack>
  );
}
