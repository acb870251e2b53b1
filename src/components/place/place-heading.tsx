import { YStack } from '@tamagui/stacks';
import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContentText } from '@/components/content/content-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { StoryPosition } from '@/lib/catalog-index';
import { computeDistanceKm } from '@/lib/distance';
import { joinMeta } from '@/lib/localized-text';
import { formatChapterNumeral } from '@/lib/roman-numeral';
import type { CatalogPlace } from '@/lib/types';
import { useLocation } from '@/store/use-location';

import { EvidenceLabels } from './evidence-labels';

export function PlaceHeading({ place, story }: { place: CatalogPlace; story: StoryPosition | null }) {
  const { t } = useTranslation();
  const { formatText, formatCountry, formatDistance } = useFormatters();
  const navigation = useNavigation();
  const fix = useLocation((state) => state.fix);
  const country = formatCountry(place.country);
  const location = place.locality ? `${formatText(place.locality)}, ${country}` : country;
  const distance = fix && t('place.distanceAway', { distance: formatDistance(computeDistanceKm(fix, place)) });

  function openCollection(collectionId: string) {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const previousParams: { id?: string } | undefined = previousRoute?.params;
    if (previousRoute?.name === 'collections/[id]/index' && previousParams?.id === collectionId) router.back();
    else router.push(`/collections/${collectionId}`);
  }

  return (
    <YStack gap={10} px={4} pt={4}>
      <YStack gap={2}>
        {story && (
          // The target reaches 44 dp by overlapping the title below.
          <Touchable
            role="link"
            onPress={() => openCollection(story.collection.id)}
            style={{ paddingBottom: 26, marginBottom: -26, zIndex: 1 }}
          >
            <Text variant="metaStrong" color="$accent">
              {joinMeta(
                formatText(story.collection.title),
                t('place.chapter', { numeral: formatChapterNumeral(story.chapterIndex) }),
              )}
            </Text>
          </Touchable>
        )}
        <ContentText variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.5} value={place.title} />
        <Text variant="meta">{joinMeta(formatText(place.date), location, distance)}</Text>
      </YStack>
      <EvidenceLabels place={place} />
    </YStack>
  );
}
