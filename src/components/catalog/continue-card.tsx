import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VisitedRing } from '@/components/collection/visited-ring';
import { ContentText } from '@/components/content/content-text';
import { PlacePicture } from '@/components/content/place-picture';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import { findCollectionInProgress, findFirstUnvisitedId } from '@/lib/next-place';

/** Leads back to the collection that the user is in the middle of. */
export function ContinueCard() {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const catalog = useCatalog();
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  const progress = findCollectionInProgress(catalog, visitsByPlaceId);
  const nextPlace = progress && catalog.placeById.get(findFirstUnvisitedId(progress.collection, visitsByPlaceId) ?? '');
  if (!progress || !nextPlace) return null;

  return (
    <View px="$cardMargin" pb="$cardGap">
      <Touchable onPress={() => router.push(`/collections/${progress.collection.id}`)}>
        <Card flexDirection="row" items="center" gap={12} pr={14}>
          <View width={92} self="stretch">
            <PlacePicture place={nextPlace} />
          </View>
          <YStack flex={1} py={12} gap={1}>
            <Text variant="label" color="$accent">
              {t('catalog.continue')}
            </Text>
            <ContentText variant="rowTitle" value={progress.collection.title} />
            <Text variant="meta" numberOfLines={2}>
              {t('catalog.nextPlace', { title: formatText(nextPlace.title) })}
            </Text>
          </YStack>
          <VisitedRing progress={progress} />
        </Card>
      </Touchable>
    </View>
  );
}
