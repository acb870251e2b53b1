import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionCover } from '@/components/content/collection-cover';
import { ContentText } from '@/components/content/content-text';
import { ImageCredit } from '@/components/content/image-credit';
import { TextPlaceholder } from '@/components/content/text-placeholder';
import { UnlockButton } from '@/components/paywall/unlock-button';
import { openPlace } from '@/components/place/open-place';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsSignedIn, useTravel } from '@/hooks/use-travel';
import { listPlaceIds } from '@/lib/catalog-index';
import { joinMeta } from '@/lib/localized-text';
import { findFirstUnvisitedId } from '@/lib/next-place';
import type { CollectionProgress } from '@/lib/progress';
import { createCollectionQuery } from '@/services/content/content-queries';
import { useIsLocked } from '@/store/use-premium';

import { CollectionIntro } from './collection-intro';
import { VisitedRing } from './visited-ring';

function ContinueButton({ progress: { collection, visitedCount, isComplete } }: { progress: CollectionProgress }) {
  const { t } = useTranslation();
  const unvisitedId = useTravel((travel) => findFirstUnvisitedId(collection, travel.visitsByPlaceId));
  const placeId = unvisitedId ?? listPlaceIds(collection)[0];
  if (!placeId) return null;

  const unfinishedLabel = t(visitedCount > 0 ? 'collection.continue' : 'collection.start');
  const label = isComplete ? t('collection.readAgain') : unfinishedLabel;
  return <Button isWide icon={ArrowRight} label={label} onPress={() => openPlace(placeId, collection.id)} />;
}

export function CollectionHeader({ progress, imageHeight }: { progress: CollectionProgress; imageHeight: number }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { collection, visitedCount, placeCount } = progress;
  const isSignedIn = useIsSignedIn();
  const isLocked = useIsLocked(collection);
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  const { data, isFetching, error, refetch } = useQuery(createCollectionQuery(collection.id));
  const count = isSignedIn
    ? t('common.visitedOfTotal', { visited: visitedCount, total: placeCount })
    : t('common.placeCount', { count: placeCount });

  return (
    <>
      <View height={imageHeight}>
        <CollectionCover collection={collection} onPhotoVisibilityChange={setIsPhotoVisible} />
      </View>
      <ImageCredit image={isPhotoVisible ? collection.coverImage : null} />
      <YStack px="$textMargin" pb={8} gap={12}>
        <XStack items="center" gap={12}>
          <YStack flex={1}>
            <ContentText
              variant="title"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.5}
              value={collection.title}
            />
            <Text variant="meta">{joinMeta(formatText(collection.era), formatText(collection.region), count)}</Text>
          </YStack>
          {isSignedIn && <VisitedRing progress={progress} />}
        </XStack>
        {data ? (
          <CollectionIntro intro={data.intro} />
        ) : (
          <TextPlaceholder query={{ isFetching, error, refetch }} lineCount={4} />
        )}
        <XStack flexWrap="wrap" gap={8}>
          {isLocked ? <UnlockButton /> : <ContinueButton progress={progress} />}
          <Button
            isWide
            variant="secondary"
            icon={MapIcon}
            label={t('common.map')}
            onPress={() => router.push(`/collections/${collection.id}/map`)}
          />
        </XStack>
      </YStack>
    </>
  );
}
