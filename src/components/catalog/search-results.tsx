import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { CollectionRow } from '@/components/collection/collection-row';
import { PlaceRow } from '@/components/place/place-row';
import { LockedLabel } from '@/components/place/place-status';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { useCatalogSearch } from '@/hooks/use-catalog-search';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import { filterByTier, type TierFilter } from '@/lib/tier-filter';
import type { CatalogCollection, CatalogPlace } from '@/lib/types';
import { useIsLocked } from '@/store/use-premium';

type ResultItem =
  | { type: 'collection'; id: string; collection: CatalogCollection }
  | { type: 'heading'; id: 'common.journeys' | 'catalog.places' }
  | { type: 'place'; id: string; place: CatalogPlace };

interface SearchResultsProps {
  query: string;
  tierFilter: TierFilter;
  onClear: () => void;
}

function CollectionResult({ collection }: { collection: CatalogCollection }) {
  const { formatText } = useFormatters();
  const isLocked = useIsLocked(collection);
  const meta = joinMeta(formatText(collection.era), formatText(collection.region));
  return <CollectionRow collection={collection} meta={meta} status={isLocked && <LockedLabel />} />;
}

/** Compact and aligned to the top, because the keyboard covers the lower half of the screen. */
export function SearchResults({ query, tierFilter, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const matches = useCatalogSearch(query);
  const collections = filterByTier(matches.collections, tierFilter);
  const places = filterByTier(matches.places, tierFilter);

  const items: ResultItem[] = [
    ...(collections.length > 0 ? [{ type: 'heading', id: 'common.journeys' } as const] : []),
    ...collections.map((collection) => ({ type: 'collection' as const, id: collection.id, collection })),
    ...(collections.length > 0 && places.length > 0 ? [{ type: 'heading', id: 'catalog.places' } as const] : []),
    ...places.map((place) => ({ type: 'place' as const, id: place.id, place })),
  ];

  return (
    <ScreenList
      data={items}
      scrollResetKey={query + tierFilter}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      getItemType={({ type }) => type}
      ListEmptyComponent={
        <EmptyState
          scene={{ kind: 'mound', backdrop: 'desert', hue: 38 }}
          title={t('catalog.noMatchTitle', { query })}
          message={t('catalog.noMatchMessage')}
        >
          <Button variant="secondary" label={t('catalog.showAll')} onPress={onClear} />
        </EmptyState>
      }
      renderItem={({ item }) => (
        <View px="$cardMargin" pb="$rowGap">
          {item.type === 'collection' && <CollectionResult collection={item.collection} />}
          {item.type === 'heading' && <SectionHeading pt={4}>{t(item.id)}</SectionHeading>}
          {item.type === 'place' && <PlaceRow place={item.place} />}
        </View>
      )}
    />
  );
}
