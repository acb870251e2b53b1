import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

import { CollectionCover } from '@/components/content/collection-cover';
import { ContentText } from '@/components/content/content-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';

/** Shows the effect of the chosen language and appearance on the catalog's first collection. */
export function PreferencePreview() {
  const { formatText } = useFormatters();
  const [collection] = useCatalog().collections;
  if (!collection) return null;

  return (
    <Card aria-hidden>
      <View aspectRatio={2.2}>
        <CollectionCover collection={collection} />
      </View>
      <YStack px={14} py={12}>
        <ContentText variant="cardTitle" value={collection.title} />
        <Text variant="meta">{joinMeta(formatText(collection.era), formatText(collection.region))}</Text>
      </YStack>
    </Card>
  );
}
