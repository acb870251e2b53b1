import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row-group';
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
        <Card mx="$cardMargin" mb="$rowGap">
          <Row
            icon={Landmark}
            title={formatText(place.title)}
            description={joinMeta(place.locality && formatText(place.locality), formatCountry(place.country))}
            onPress={() => onPick(place)}
          />
        </Card>
      )}
    />
  );
}
