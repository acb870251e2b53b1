import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { SettingsButton } from '@/components/navigation/settings-button';
import { StatusBanner } from '@/components/status/status-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAccount } from '@/store/use-account';

import { PassportList } from './passport-list';

export function PassportScreen() {
  const { t } = useTranslation();
  const userId = useAccount((state) => state.account?.userId);

  return (
    <Screen>
      <ScreenHeader title={t('common.passport')}>
        {userId !== undefined && (
          <IconButton icon={Share} label={t('share.title')} onPress={() => router.push('/share')} />
        )}
        <SettingsButton />
      </ScreenHeader>
      <StatusBanner />
      <CatalogGate>
        {/* The key keeps one account's filters from the next. */}
        <PassportList key={userId} />
      </CatalogGate>
    </Screen>
  );
}
