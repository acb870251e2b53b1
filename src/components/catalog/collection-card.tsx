import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { VisitedRing } from '@/components/collection/visited-ring';
import { CollectionCover } from '@/components/content/collection-cover';
import { ContentText } from '@/components/content/content-text';
import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsSignedIn, useTravel } from '@/hooks/use-travel';
import { joinMeta } from '@/lib/localized-text';
import { computeCollectionProgress } from '@/lib/progress';
import type { CatalogCollection } from '@/lib/types';
import { useIsLocked } from '@/store/use-premium';

export function CollectionCard({ collection }: { collection: CatalogCollection }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const isLocked = useIsLocked(collection);
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  const progress = computeCollectionProgress(collection, visitsByPlaceId);
  const placeCount = t('common.placeCount', { count: progress.placeCount });

  return (
    <Touchable role="link" onPress={() => router.push(`/collections/${collection.id}`)}>
      <Card>
        <View aspectRatio={2.08}>
          <CollectionCover collection={collection} />
        </View>
        <XStack items="center" gap={12} px={14} py={12}>
          <YStack flex={1} gap={1}>
            <ContentText variant="cardTitle" value={collection.title} />
            <Text variant="meta">
              {joinMeta(formatText(collection.era), formatText(collection.region), placeCount)}
            </Text>
          </YStack>
          {isSignedIn && <VisitedRing progress={progress} />}
        </XStack>
        <View position="absolute" t={10} r={10}>
          <Label text={t(`common.${collection.tier}`)} icon={isLocked ? Lock : undefined} background="surface" />
        </View>
      </Card>
    </Touchable>
  );
}
