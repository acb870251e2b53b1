import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import type { Account } from '@/store/use-account';
import { useIsOffline } from '@/store/use-connection';

interface FirstSyncStateProps {
  account: Account;
  /** The height of each card of the skeleton. */
  cardHeights: number[];
}

/** The loading or error state of a screen that has nothing to show before the session's first pull. */
export function FirstSyncState({ account, cardHeights }: FirstSyncStateProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // A successful pull unmounts this component, so isFetched means that the attempt failed.
  const { isFetched, isFetching, refetch } = useQuery({
    queryKey: ['first-sync', account.userId],
    queryFn: () => account.requestSync().then(() => null),
    gcTime: 0,
  });

  return (
    <ScreenScrollView>
      {isFetched || isOffline ? (
        <EmptyState
          scene={{ kind: 'bridge', backdrop: 'hills', hue: 205 }}
          title={t('sync.notSyncedTitle')}
          message={t('sync.notSyncedMessage')}
        >
          <Button label={t('common.retry')} isLoading={isFetching} onPress={refetch} />
        </EmptyState>
      ) : (
        <Skeleton>
          {cardHeights.map((height, index) => (
            <SkeletonBlock key={index} height={height} mb="$cardGap" rounded="$card" />
          ))}
        </Skeleton>
      )}
    </ScreenScrollView>
  );
}
