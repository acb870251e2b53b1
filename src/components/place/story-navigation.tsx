import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { PlacePicture } from '@/components/content/place-picture';
import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { SectionHeading } from '@/components/ui/section-heading';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import type { StoryPosition } from '@/lib/catalog-index';

import { getPlaceHref } from './open-place';

const DIRECTIONS = { previous: { offset: -1, icon: ArrowLeft }, next: { offset: 1, icon: ArrowRight } };

function NeighborCard({ story, direction }: { story: StoryPosition; direction: keyof typeof DIRECTIONS }) {
  const { t } = useTranslation();
  const { offset, icon } = DIRECTIONS[direction];
  const place = useCatalog().placeById.get(story.placeIds[story.placeIndex + offset] ?? '');
  if (!place) return null;

  return (
    // Replacing the screen keeps Back one tap from the collection, however far the user reads.
    <Touchable
      role="link"
      onPress={() => router.replace(getPlaceHref(place.id, story.collection.id))}
      style={{ flex: 1 }}
    >
      <Card grow={1}>
        <View height={112}>
          <PlacePicture place={place} />
        </View>
        <YStack p={12} gap={4}>
          <Label icon={icon} color="accent" text={t(`place.${direction}`)} />
          <ContentText variant="rowTitle" maxFontSizeMultiplier={1.3} numberOfLines={3} value={place.title} />
        </YStack>
      </Card>
    </Touchable>
  );
}

export function StoryNavigation({ story }: { story: StoryPosition }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>
        {t('place.storyHeading', { position: story.placeIndex + 1, total: story.placeIds.length })}
      </SectionHeading>
      <XStack gap="$rowGap">
        <NeighborCard story={story} direction="previous" />
        <NeighborCard story={story} direction="next" />
      </XStack>
    </>
  );
}
