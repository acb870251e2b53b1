import { View } from '@tamagui/core';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { PlaceMatches } from '@/components/place/place-matches';
import { EmptyState } from '@/components/ui/empty-state';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';

import { openVisitForm } from './open-visit-form';

/** Finds a place to log. The query stays while visits are added, so a whole past trip needs one search. */
export function AddVisitScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <Screen>
      <NavigationBar title={t('visit.addVisit')} />
      <CatalogGate>
        <View px="$cardMargin" pb="$cardGap">
          <SearchField label={t('visit.findPlace')} value={searchText} onChange={setSearchText} />
        </View>
        {query === '' ? (
          <ScreenScrollView>
            <EmptyState
              scene={{ kind: 'aqueduct', backdrop: 'hills', hue: 28 }}
              title={t('visit.findPlaceTitle')}
              message={t('visit.findPlaceMessage')}
            />
          </ScreenScrollView>
        ) : (
          <PlaceMatches
            query={query}
            onPick={({ id }) => openVisitForm({ placeId: id })}
            onClear={() => setSearchText('')}
          />
        )}
      </CatalogGate>
    </Screen>
  );
}
