import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { PlaceRow } from '@/components/place/place-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { useCatalogSearch } from '@/hooks/use-catalog-search';
import { filterByTier, type TierFilter } from '@/lib/tier-filter';
import type { CatalogCollection, CatalogPlace } from '@/lib/types';

import { CollectionCard } from './collection-card';

type ResultItem =
  | { type: 'collection'; id: string; collection: CatalogCollection }
  | { type: 'heading'; id: string }
  | { type: 'place'; id: string; place: CatalogPlace };

interface SearchResultsProps {
  query: string;
  tierFilter: TierFilter;
  onClear: () => void;
}

export function SearchResults({ query, tierFilter, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const matches = useCatalogSearch(query);
  const collections = filterByTier(matches.collections, tierFilter);
  const places = filterByTier(matches.places, tierFilter);

  const items: ResultItem[] = [
    ...collections.map((collection) => ({ type: 'collection' as const, id: collection.id, collection })),
    ...(collections.length > 0 && places.length > 0 ? [{ type: 'heading' as const, id: 'places' }] : []),
    ...places.map((place) => ({ type: 'place' as const, id: place.id, place })),
  ];

  if (items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          scene={{ kind: 'mound', backdrop: 'desert', hue: 38 }}
          title={t('catalog.noMatchTitle', { query })}
          message={t('catalog.noMatchMessage')}
        >
          <Button variant="secondary" label={t('catalog.showAll')} onPress={onClear} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <ScreenList
      data={items}
      scrollResetKey={query + tierFilter}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      getItemType={({ type }) => type}
      renderItem={({ item }) => (
        <View px="$cardMargin" pb="$rowGap">
          {item.type === 'collection' && <CollectionCard collection={item.collection} />}
          {item.type === 'heading' && <SectionHeading>{t('catalog.places')}</SectionHeading>}
          {item.type === 'place' && <PlaceRow place={item.place} />}
        </View>
      )}
    />
  );
}
