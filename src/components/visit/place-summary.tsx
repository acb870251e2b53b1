import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

import { ContentText } from '@/components/content/content-text';
import { PlacePicture } from '@/components/content/place-picture';
import { Card } from '@/components/ui/card';
import { useCatalog } from '@/hooks/use-catalog';
import type { CatalogPlace } from '@/lib/types';

/** Names the place that the form is about. Unlike `PlaceRow`, it leads nowhere. */
export function PlaceSummary({ place }: { place: CatalogPlace }) {
  const collection = useCatalog().collectionById.get(place.collectionId);
  return (
    <Card flexDirection="row">
      <View width={92} minH={72}>
        <PlacePicture place={place} />
      </View>
      <YStack flex={1} justify="center" gap={1} px={12} py={10}>
        <ContentText variant="rowTitle" maxFontSizeMultiplier={1.5} value={place.title} />
        {collection && <ContentText variant="meta" maxFontSizeMultiplier={1.5} value={collection.title} />}
      </YStack>
    </Card>
  );
}
