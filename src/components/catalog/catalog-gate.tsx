import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useHasCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { catalogQuery } from '@/services/content/content-queries';
import { useIsOffline } from '@/store/use-connection';

function CardSkeleton() {
  return (
    <Card mb="$cardGap">
      <SkeletonBlock aspectRatio={2.08} rounded={0} />
      <YStack p={14} gap={10}>
        <SkeletonBlock height={20} width="55%" />
        <SkeletonBlock height={12} width="75%" />
      </YStack>
    </Card>
  );
}

function MissingCatalog() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOffline = useIsOffline();
  const { error, errorUpdateCount, isFetching, refetch } = useQuery(catalogQuery);

  return (
    <ScreenScrollView>
      {errorUpdateCount === 0 ? (
        <Skeleton>
          <CardSkeleton />
          <CardSkeleton />
          <CardSkeleton />
        </Skeleton>
      ) : (
        <EmptyState
          scene={{ kind: 'tower', backdrop: 'coast', hue: 205 }}
          title={t('catalog.connectTitle')}
          message={isOffline || !error ? t('catalog.connectMessage') : formatError(error)}
        >
          <Button label={t('common.retry')} isLoading={isFetching} onPress={refetch} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}

/** Renders `children` once a catalog is on the device, and the loading or error state until then. */
export function CatalogGate({ children }: { children: ReactNode }) {
  return useHasCatalog() ? children : <MissingCatalog />;
}
