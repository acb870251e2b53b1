import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { CollectionCover } from '@/components/content/collection-cover';
import { ContentText } from '@/components/content/content-text';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { computePremiumOffer } from '@/lib/premium-offer';
import type { CatalogCollection } from '@/lib/types';

import { COVER_COUNT } from './premium-covers';

/** Every Premium collection, in a row that scrolls from edge to edge. `navigate` opens the route of one. */
export function PremiumCollections({ navigate }: { navigate: (route: string) => void }) {
  const { t } = useTranslation();
  const { collections } = computePremiumOffer(useCatalog());
  if (collections.length === 0) return null;

  const renderCollection = ({ item }: { item: CatalogCollection }) => (
    <Touchable role="link" onPress={() => navigate(`/collections/${item.id}`)}>
      <Card grow={1} width={164}>
        <View height={104}>
          <CollectionCover collection={item} isThumbnail />
        </View>
        <YStack p={10} gap={2}>
          <ContentText variant="metaStrong" maxFontSizeMultiplier={1.4} value={item.title} />
          <ContentText variant="caption" maxFontSizeMultiplier={1.4} value={item.era} />
        </YStack>
      </Card>
    </Touchable>
  );

  return (
    <YStack gap={10}>
      <View px="$cardMargin">
        <SectionHeading>{t('paywall.premiumIncludes')}</SectionHeading>
      </View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        // The collections that `PremiumCovers` already shows come last.
        data={[...collections.slice(COVER_COUNT), ...collections.slice(0, COVER_COUNT)]}
        renderItem={renderCollection}
        initialNumToRender={3}
        windowSize={3}
        contentContainerStyle={{ paddingHorizontal: 12, gap: 8 }}
      />
    </YStack>
  );
}
