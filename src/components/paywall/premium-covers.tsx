import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';

import { Illustration } from '@/components/artwork/illustration';
import { CollectionCover } from '@/components/content/collection-cover';
import { useCatalog } from '@/hooks/use-catalog';
import { computePremiumOffer } from '@/lib/premium-offer';

export const COVER_COUNT = 3;

/** A strip of Premium covers, or one generic scene until the catalog has loaded. */
export function PremiumCovers({ height }: { height: number }) {
  const { collections } = computePremiumOffer(useCatalog());
  return (
    <XStack height={height} gap={3}>
      {collections.length === 0 && (
        <Illustration place={{ id: 'premium', kind: 'tower-temple', backdrop: 'forest' }} hue={18} />
      )}
      {collections.slice(0, COVER_COUNT).map((collection) => (
        <View key={collection.id} flex={1}>
          <CollectionCover collection={collection} />
        </View>
      ))}
    </XStack>
  );
}
