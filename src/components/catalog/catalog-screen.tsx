import { YStack } from '@tamagui/stacks';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsButton } from '@/components/navigation/settings-button';
import { StatusBanner } from '@/components/status/status-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Segments } from '@/components/ui/segments';
import { useCatalog } from '@/hooks/use-catalog';
import { filterByTier, type TierFilter } from '@/lib/tier-filter';

import { CatalogGate } from './catalog-gate';
import { CollectionList } from './collection-list';
import { SearchResults } from './search-results';

const TIER_FILTERS = [
  { value: 'all', labelKey: 'catalog.all' },
  { value: 'free', labelKey: 'catalog.free' },
  { value: 'premium', labelKey: 'common.premium' },
] as const;

export function CatalogScreen() {
  const { t } = useTranslation();
  const { collections } = useCatalog();
  const [searchText, setSearchText] = useState('');
  const [tierFilter, setTierFilter] = useState<TierFilter>('all');
  const query = useDeferredValue(searchText.trim());

  const tierOptions = TIER_FILTERS.map(({ value, labelKey }) => ({
    value,
    label: `${t(labelKey)} ${filterByTier(collections, value).length}`,
  }));

  function clearFilters() {
    setSearchText('');
    setTierFilter('all');
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.journeys')}>
        <SettingsButton />
      </ScreenHeader>
      <StatusBanner />
      <CatalogGate>
        <YStack px="$cardMargin" pb={6} gap={6}>
          <SearchField label={t('catalog.search')} value={searchText} onChange={setSearchText} />
          <Segments options={tierOptions} value={tierFilter} onChange={setTierFilter} />
        </YStack>
        {query === '' ? (
          <CollectionList tierFilter={tierFilter} />
        ) : (
          <SearchResults query={query} tierFilter={tierFilter} onClear={clearFilters} />
        )}
      </CatalogGate>
    </Screen>
  );
}
