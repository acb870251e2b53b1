import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { SettingsButton } from '@/components/navigation/settings-button';
import { StatusBanner } from '@/components/status/status-banner';
import { FirstSyncState } from '@/components/sync/first-sync-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTravel } from '@/hooks/use-travel';
import { useAccount } from '@/store/use-account';

import { PassportList } from './passport-list';

export function PassportScreen() {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  const areVisitsKnown = useTravel((travel) => travel.hasPulled || travel.visitById.size > 0);

  return (
    <Screen>
      <ScreenHeader title={t('common.passport')}>
        {account && <IconButton icon={Plus} label={t('visit.addVisit')} onPress={() => router.push('/add-visit')} />}
        {areVisitsKnown && <IconButton icon={Share} label={t('share.title')} onPress={() => router.push('/share')} />}
        <SettingsButton />
      </ScreenHeader>
      <StatusBanner />
      <CatalogGate>
        {account && !areVisitsKnown ? (
          <FirstSyncState account={account} cardHeights={[270, 44, 290]} />
        ) : (
          // The key keeps one account's filters from the next.
          <PassportList key={account?.userId} />
        )}
      </CatalogGate>
    </Screen>
  );
}
