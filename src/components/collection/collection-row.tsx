import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CollectionCover } from '@/components/content/collection-cover';
import { PictureRow } from '@/components/content/picture-row';
import type { CatalogCollection } from '@/lib/types';

interface CollectionRowProps {
  collection: CatalogCollection;
  meta: string;
  status: ReactNode;
  action?: ReactNode;
}

export function CollectionRow({ collection, ...rowProps }: CollectionRowProps) {
  return (
    <PictureRow
      picture={<CollectionCover collection={collection} isThumbnail />}
      title={collection.title}
      onPress={() => router.push(`/collections/${collection.id}`)}
      {...rowProps}
    />
  );
}
