import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ContentText } from '@/components/content/content-text';
import { PlacePicture } from '@/components/content/place-picture';
import { openPlace } from '@/components/place/open-place';
import { PlaceStatus } from '@/components/place/place-status';
import { SaveButton } from '@/components/place/save-button';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { findStoryPosition } from '@/lib/catalog-index';
import { joinMeta } from '@/lib/localized-text';
import { findStoryNeighbors } from '@/lib/map-places';
import type { CatalogPlace } from '@/lib/types';

const STEP_ICONS = { previous: ChevronLeft, next: ChevronRight };
/** In dp divided by the font scale. Below it the text needs the whole row. */
const MIN_WIDTH_FOR_PICTURE = 260;

interface PlacePreviewProps {
  place: CatalogPlace;
  /** The story to step through. */
  collectionId?: string;
  /** Stepping skips every other place. */
  shownPlaces: CatalogPlace[];
  onStep: (place: CatalogPlace, collectionId?: string) => void;
  onClose: () => void;
}

/** The content of the map's place sheet. */
export function PlacePreview({ place, collectionId, shownPlaces, onStep, onClose }: PlacePreviewProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const isNarrow = scaledWidth < 360;
  const story = findStoryPosition(useCatalog(), place, collectionId);
  const neighbors = story && findStoryNeighbors(story, shownPlaces);
  const position = story && t('map.storyPosition', { position: story.placeIndex + 1, total: story.placeIds.length });
  useAnnouncement(formatText(place.title));

  function renderStepButton(direction: keyof typeof STEP_ICONS) {
    const neighbor = neighbors?.[direction];
    return (
      <IconButton
        icon={STEP_ICONS[direction]}
        variant="secondary"
        label={t(`map.${direction}Place`)}
        isDisabled={!neighbor}
        onPress={() => neighbor && onStep(neighbor, story?.collection.id)}
      />
    );
  }

  return (
    <>
      <XStack>
        {scaledWidth >= MIN_WIDTH_FOR_PICTURE && (
          <View width={isNarrow ? 76 : 112} height={92} mr={12} rounded="$card" overflow="hidden">
            <PlacePicture place={place} />
          </View>
        )}
        <YStack flex={1} justify="center" gap={5}>
          <YStack>
            <ContentText
              variant={isNarrow ? 'rowTitle' : 'cardTitle'}
              role="heading"
              aria-level={2}
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              value={place.title}
            />
            <Text variant="meta" maxFontSizeMultiplier={1.5}>
              {joinMeta(formatText(place.date), position)}
            </Text>
          </YStack>
          <PlaceStatus place={place} />
        </YStack>
        <YStack mr={-10} mt={-14}>
          <IconButton icon={X} variant="plain" color="muted" label={t('common.close')} onPress={onClose} />
          <SaveButton place={place} />
        </YStack>
      </XStack>
      <XStack items="center" gap={8}>
        {renderStepButton('previous')}
        <Button isWide label={t('map.openPlace')} onPress={() => openPlace(place.id, story?.collection.id)} />
        {renderStepButton('next')}
      </XStack>
    </>
  );
}
