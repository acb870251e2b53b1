import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useTravel } from '@/hooks/use-travel';
import { listPendingChanges } from '@/lib/pending-changes';
import { useAccount, type Account } from '@/store/use-account';

import { PendingRow } from './pending-row';
import { RejectionCard } from './rejection-card';
import { SyncSummary } from './sync-summary';

function SyncList({ account }: { account: Account }) {
  const { t } = useTranslation();
  const rejections = useTravel((travel) => travel.rejections);
  const changes = listPendingChanges(useTravel((travel) => travel.operations));

  return (
    <ScreenList
      data={[...rejections, ...changes]}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('reason' in item ? 'rejection' : 'change')}
      ListHeaderComponent={
        <View px="$cardMargin" pb="$rowGap">
          <SyncSummary account={account} pendingCount={changes.length} rejectionCount={rejections.length} />
        </View>
      }
      renderItem={({ item }) => (
        <View px="$cardMargin" pb="$rowGap" gap="$rowGap">
          {item === rejections[0] && <SectionHeading>{t('sync.rejectedHeading')}</SectionHeading>}
          {item === changes[0] && <SectionHeading>{t('place.waitingToSync')}</SectionHeading>}
          {'reason' in item ? <RejectionCard account={account} rejection={item} /> : <PendingRow operation={item} />}
        </View>
      )}
    />
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  const openSignIn = useOpenSignIn();

  return (
    <Screen>
      <NavigationBar title={t('sync.title')} />
      {account ? (
        <CatalogGate>
          <SyncList account={account} />
        </CatalogGate>
      ) : (
        <ScreenScrollView>
          <EmptyState
            scene={{ kind: 'bridge', backdrop: 'hills', hue: 205 }}
            title={t('sync.guestTitle')}
            message={t('sync.guestMessage')}
          >
            <Button label={t('common.signIn')} onPress={openSignIn} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
