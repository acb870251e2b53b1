import { View } from '@tamagui/core';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/artwork/illustration';
import { useCatalog } from '@/hooks/use-catalog';
import type { CatalogCollection } from '@/lib/types';

import { ContentPhoto } from './content-photo';

interface CollectionCoverProps {
  collection: CatalogCollection;
  isThumbnail?: boolean;
  onPhotoVisibilityChange?: (isVisible: boolean) => void;
}

/** Fills its parent with the cover of `collection`. Covers are public, so a locked collection shows its own too. */
export function CollectionCover({ collection, isThumbnail, onPhotoVisibilityChange }: CollectionCoverProps) {
  const coverPlace = useCatalog().placeById.get(collection.coverPlaceId);
  const image = collection.coverImage;
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {coverPlace && <Illustration place={coverPlace} hue={collection.hue} />}
      {image && (
        <ContentPhoto
          photo={isThumbnail ? { hash: image.thumbnailHash, placeholder: image.placeholder } : image}
          onVisibilityChange={onPhotoVisibilityChange}
        />
      )}
    </View>
  );
}
