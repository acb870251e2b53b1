import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VisitedRing } from '@/components/collection/visited-ring';
import { CollectionCover } from '@/components/content/collection-cover';
import { ContentText } from '@/components/content/content-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { useTravel } from '@/hooks/use-travel';
import { findPlaces } from '@/lib/catalog-index';
import { joinMeta } from '@/lib/localized-text';
import { listPreviewPlaceIds } from '@/lib/passport/collection-items';
import type { CollectionProgress } from '@/lib/progress';
import { useIsLocked } from '@/store/use-premium';

import { ChapterBadges } from './chapter-badges';
import { CompletionSeal } from './completion-seal';
import { StampSlot } from './stamp-slot';
import { STAMP_GAP, useStampGrid } from './use-stamp-grid';

function ProgressTitle({ progress }: { progress: CollectionProgress }) {
  const { t } = useTranslation();
  const { collection, chapters, visitedCount, placeCount, completedChapterCount } = progress;
  const isLocked = useIsLocked(collection);
  return (
    <YStack flex={1} gap={2} py={12}>
      <ContentText variant={visitedCount > 0 ? 'cardTitle' : 'rowTitle'} value={collection.title} />
      <Text variant="meta">
        {joinMeta(
          t('passport.placeProgress', { visited: visitedCount, total: placeCount }),
          t('passport.chapterProgress', { completed: completedChapterCount, total: chapters.length }),
        )}
      </Text>
      {isLocked && <Label icon={Lock} color="muted" text={t('common.premium')} />}
    </YStack>
  );
}

export function StartedCollectionCard({ progress }: { progress: CollectionProgress }) {
  const { collection, isComplete } = progress;
  const { columnCount, stampSize } = useStampGrid();
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  const stampCount = isComplete ? columnCount - 1 : columnCount;
  const places = findPlaces(useCatalog(), listPreviewPlaceIds(collection, visitsByPlaceId, stampCount));

  return (
    <Card mb="$cardGap" px={12} pb={12}>
      <Touchable role="link" onPress={() => router.push(`/collections/${collection.id}`)}>
        <XStack items="center" gap={12} px={2}>
          <ProgressTitle progress={progress} />
          <VisitedRing progress={progress} />
        </XStack>
      </Touchable>
      <XStack gap={STAMP_GAP}>
        {isComplete && <CompletionSeal collection={collection} chapterIndex={null} size={stampSize} />}
        {places.map((place, index) => (
          <StampSlot key={index} place={place} collectionId={collection.id} size={stampSize} />
        ))}
      </XStack>
      <View height={StyleSheet.hairlineWidth} my={12} bg="$divider" />
      <ChapterBadges progress={progress} />
    </Card>
  );
}

export function UnstartedCollectionRow({ progress }: { progress: CollectionProgress }) {
  const { collection } = progress;
  return (
    <Card mb="$rowGap">
      <Touchable role="link" onPress={() => router.push(`/collections/${collection.id}`)}>
        <XStack items="center" gap={12} pr={10}>
          <View width={80} minH={76} self="stretch">
            <CollectionCover collection={collection} isThumbnail />
          </View>
          <ProgressTitle progress={progress} />
          <Icon icon={ChevronRight} color="muted" size={18} />
        </XStack>
      </Touchable>
    </Card>
  );
}
