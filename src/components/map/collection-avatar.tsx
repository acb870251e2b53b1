import { View } from '@tamagui/core';
import Globe from 'lucide-react-native/icons/globe';

import { CollectionCover } from '@/components/content/collection-cover';
import { Icon } from '@/components/ui/icon';
import type { CatalogCollection } from '@/lib/types';

/** The round cover of `collection`, or a globe for all collections. */
export function CollectionAvatar({ collection, size }: { collection?: CatalogCollection; size: number }) {
  return (
    <View
      width={size}
      height={size}
      items="center"
      justify="center"
      rounded="$pill"
      overflow="hidden"
      bg="$surfaceVariant"
    >
      {collection ? (
        <CollectionCover collection={collection} isThumbnail />
      ) : (
        <Icon icon={Globe} color="accent" size={size * 0.56} />
      )}
    </View>
  );
}
