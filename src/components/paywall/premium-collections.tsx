import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { View, YStack } from 'tamagui';

import { CollectionCover } from '@/components/content/collection-cover';
import { ContentText } from '@/components/content/content-text';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { useCatalog } from '@/hooks/use-catalog';
import { computePremiumOffer } from '@/lib/premium-offer';
import type { CatalogCollection } from '@/lib/types';

function renderCollection({ item }: { item: CatalogCollection }) {
  return (
    <Card accessible width={164}>
      <View height={104}>
        <CollectionCover collection={item} isThumbnail />
      </View>
      <YStack p={10} gap={2}>
        <ContentText variant="metaStrong" maxFontSizeMultiplier={1.4} value={item.title} />
        <ContentText variant="caption" maxFontSizeMultiplier={1.4} value={item.era} />
      </YStack>
    </Card>
  );
}

/** Every Premium collection, in a row that scrolls from edge to edge. */
export function PremiumCollections() {
  const { t } = useTranslation();
  const { collections } = computePremiumOffer(useCatalog());
  if (collections.length === 0) return null;

  return (
    <YStack gap={10}>
      <SectionHeading px="$textMargin">{t('paywall.premiumIncludes')}</SectionHeading>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={collections}
        renderItem={renderCollection}
        initialNumToRender={3}
        windowSize={3}
        contentContainerStyle={{ paddingHorizontal: 12, gap: 8 }}
      />
    </YStack>
  );
}
