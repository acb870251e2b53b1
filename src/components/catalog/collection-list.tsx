import { View } from '@tamagui/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen-list';
import { useCatalog } from '@/hooks/use-catalog';
import { filterByTier, type TierFilter } from '@/lib/tier-filter';
import { refreshContent } from '@/services/content/content-queries';
import { useAccount } from '@/store/use-account';

import { CollectionCard } from './collection-card';
import { ContinueCard } from './continue-card';

function refreshCatalog(): Promise<void> {
  void useAccount.getState().account?.requestSync();
  return refreshContent();
}

export function CollectionList({ tierFilter }: { tierFilter: TierFilter }) {
  const { t } = useTranslation();
  const { collections } = useCatalog();
  const refresh = useMutation({ mutationFn: refreshCatalog });

  return (
    <ScreenList
      data={filterByTier(collections, tierFilter)}
      scrollResetKey={tierFilter}
      keyExtractor={({ id }) => id}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      ListHeaderComponent={tierFilter === 'all' ? ContinueCard : null}
      ListEmptyComponent={
        <EmptyState scene={{ kind: 'gate', backdrop: 'hills', hue: 18 }} title={t('catalog.emptyTitle')} />
      }
      renderItem={({ item }) => (
        <View px="$cardMargin" pb="$cardGap">
          <CollectionCard collection={item} />
        </View>
      )}
    />
  );
}
