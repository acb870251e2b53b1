import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { ChapterProgress } from '@/lib/progress';
import { formatChapterNumeral } from '@/lib/roman-numeral';

interface ChapterHeaderProps {
  progress: ChapterProgress;
  chapterIndex: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ChapterHeader({ progress, chapterIndex, isExpanded, onToggle }: ChapterHeaderProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { chapter, visitedCount, isComplete } = progress;
  const numeral = formatChapterNumeral(chapterIndex);
  const total = chapter.placeIds.length;
  const label = t('collection.chapterLabel', {
    numeral,
    title: formatText(chapter.title),
    visited: visitedCount,
    total,
  });

  return (
    <View bg="$background">
      <Touchable
        aria-label={isComplete ? `${label}, ${t('collection.chapterComplete')}` : label}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <XStack minH={48} items="center" gap={8} px="$textMargin" py={8}>
          <Text variant="rowTitle" color="$accent" maxFontSizeMultiplier={1.5}>
            {numeral}
          </Text>
          <ContentText variant="rowTitle" flex={1} maxFontSizeMultiplier={1.5} value={chapter.title} />
          {isComplete && <Icon icon={CircleCheck} color="visited" size={16} />}
          <Text variant="metaStrong" color={isComplete ? '$visited' : '$muted'} maxFontSizeMultiplier={1.5}>
            {`${visitedCount}/${total}`}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
        </XStack>
      </Touchable>
    </View>
  );
}
