import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { PictureRow } from '@/components/content/picture-row';
import { PlacePicture } from '@/components/content/place-picture';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen-list';
import { useCatalogSearch } from '@/hooks/use-catalog-search';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import type { CatalogPlace } from '@/lib/types';

interface PlaceMatchesProps {
  query: string;
  onPick: (place: CatalogPlace) => void;
  onClear: () => void;
}

/** Lists the catalog places that match `query`, for the user to pick one. */
export function PlaceMatches({ query, onPick, onClear }: PlaceMatchesProps) {
  const { t } = useTranslation();
  const { formatText, formatCountry } = useFormatters();
  const { places } = useCatalogSearch(query);

  return (
    <ScreenList
      data={places}
      scrollResetKey={query}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={
        <EmptyState scene={{ kind: 'mound', backdrop: 'desert', hue: 38 }} title={t('catalog.noMatchTitle', { query })}>
          <Button variant="secondary" label={t('common.clearSearch')} onPress={onClear} />
        </EmptyState>
      }
      renderItem={({ item: place }) => (
        <View px="$cardMargin" pb="$rowGap">
          <PictureRow
            role="button"
            picture={<PlacePicture place={place} />}
            title={place.title}
            meta={joinMeta(place.locality && formatText(place.locality), formatCountry(place.country))}
            onPress={() => onPick(place)}
          />
        </View>
      )}
    />
  );
}
