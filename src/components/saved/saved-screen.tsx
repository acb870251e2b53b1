import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { BrowseButton } from '@/components/navigation/browse-button';
import { StatusBanner } from '@/components/status/status-banner';
import { FirstSyncState } from '@/components/sync/first-sync-state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useTravel } from '@/hooks/use-travel';
import { groupSavedPlaces } from '@/lib/saved-groups';
import { useAccount } from '@/store/use-account';

import { ExportGpxButton } from './export-gpx-button';
import { SavedList } from './saved-list';

function EmptySavedList() {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  const hasPulled = useTravel((travel) => travel.hasPulled);
  const openSignIn = useOpenSignIn();
  if (account && !hasPulled) return <FirstSyncState account={account} cardHeights={[92, 92, 92, 92]} />;

  return (
    <ScreenScrollView>
      <EmptyState
        scene={{ kind: 'wooden-church', backdrop: 'hills', hue: 30 }}
        title={t('saved.emptyTitle')}
        message={account ? undefined : t('saved.guestMessage')}
      >
        {account ? <BrowseButton /> : <Button label={t('common.signIn')} onPress={openSignIn} />}
      </EmptyState>
    </ScreenScrollView>
  );
}

export function SavedScreen() {
  const { t } = useTranslation();
  const savedPlaceIds = useTravel((travel) => travel.savedPlaceIds);
  const groups = groupSavedPlaces(useCatalog(), savedPlaceIds);
  const hasPlaces = groups.length > 0;

  return (
    <Screen>
      <ScreenHeader title={t('common.saved')}>{hasPlaces && <ExportGpxButton groups={groups} />}</ScreenHeader>
      <StatusBanner />
      <CatalogGate>{hasPlaces ? <SavedList groups={groups} /> : <EmptySavedList />}</CatalogGate>
    </Screen>
  );
}
