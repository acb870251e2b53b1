import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TextPlaceholder } from '@/components/content/text-placeholder';
import { MiniMap } from '@/components/map/mini-map';
import { CollapsingBar, useCollapsingBar } from '@/components/ui/collapsing-bar';
import { Hint } from '@/components/ui/hint';
import { SectionHeading } from '@/components/ui/section-heading';
import { PlaceVisits } from '@/components/visit/place-visits';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { findStoryPosition } from '@/lib/catalog-index';
import type { CatalogPlace } from '@/lib/types';
import { createCollectionQuery } from '@/services/content/content-queries';
import { useIsLocked } from '@/store/use-premium';

import { ClosePlaces } from './close-places';
import { LockedStory } from './locked-story';
import { PlaceActions } from './place-actions';
import { PlaceHeading } from './place-heading';
import { PlaceHero } from './place-hero';
import { PlaceStory } from './place-story';
import { SourceList } from './source-list';
import { StoryNavigation } from './story-navigation';

const IMAGE_HEIGHT = 260;

export function PlaceScreen({ place, collectionId }: { place: CatalogPlace; collectionId?: string }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { isCollapsed, imageHeight, handleScroll } = useCollapsingBar(IMAGE_HEIGHT);
  const isLocked = useIsLocked(place);
  const story = findStoryPosition(useCatalog(), place, collectionId);

  // The text comes with its collection, so that the rest of the story is cached too.
  const { data, isFetching, error, refetch } = useQuery({
    ...createCollectionQuery(story?.collection.id ?? place.collectionId),
    enabled: story !== null && !isLocked,
  });
  const detail = isLocked ? undefined : data?.places.find(({ id, locked }) => id === place.id && !locked);

  function renderStory() {
    if (!story) return <Hint icon={Archive} text={t('place.retired')} />;
    if (isLocked) return <LockedStory />;
    return detail ? (
      <PlaceStory place={detail} />
    ) : (
      <TextPlaceholder query={{ isFetching, error, refetch }} lineCount={8} />
    );
  }

  return (
    <YStack flex={1} bg="$background">
      <CollapsingBar title={formatText(place.title)} isCollapsed={isCollapsed} />
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32}>
        <PlaceHero place={place} images={detail?.images ?? []} height={imageHeight} />
        <YStack px="$cardMargin" pb={24} gap="$cardGap">
          <PlaceHeading place={place} story={story} />
          <PlaceVisits place={place} />
          {renderStory()}
          <SectionHeading>{t('place.locationHeading')}</SectionHeading>
          <MiniMap place={place} collectionId={story?.collection.id} />
          {detail && <SourceList sources={detail.sources} />}
          {story && <StoryNavigation story={story} />}
          <ClosePlaces place={place} />
        </YStack>
      </ScrollView>
      <PlaceActions place={place} />
    </YStack>
  );
}
