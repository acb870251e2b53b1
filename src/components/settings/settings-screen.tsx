import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/hint';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Row, RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useLanguage } from '@/hooks/use-formatters';
import { usePreferences } from '@/store/use-preferences';
import { useSession } from '@/store/use-session';

import { AccountCard, GuestCard } from './account-card';
import { ExportRow } from './export-row';
import { LANGUAGE_NAMES } from './language-screen';
import { LocationRow } from './location-row';
import { SignOutRow } from './sign-out-row';
import { DownloadsRow, SubscriptionRow, SyncRow } from './status-rows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const appearance = usePreferences((state) => state.appearance);
  const user = useSession((state) => state.user);

  return (
    <Screen>
      <NavigationBar title={t('common.settings')} />
      {/* The key scrolls back to the account card after signing out. */}
      <ScreenScrollView key={user?.id}>
        {user ? <AccountCard user={user} /> : <GuestCard />}
        <RowGroup>
          {user && (
            <Row
              icon={UserRound}
              title={t('settings.displayName')}
              value={user.displayName ?? t('settings.nameNotSet')}
              onPress={() => router.push('/settings/name')}
            />
          )}
          <SubscriptionRow />
        </RowGroup>
        <RowGroup title={t('settings.preferencesGroup')}>
          <Row
            icon={Languages}
            title={t('settings.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => router.push('/settings/language')}
          />
          <Row
            icon={SunMoon}
            title={t('settings.appearance')}
            value={t(`settings.${appearance}`)}
            onPress={() => router.push('/settings/appearance')}
          />
          <LocationRow />
        </RowGroup>
        <Hint icon={Lock} text={t('settings.locationHint')} />
        <RowGroup title={t('settings.dataGroup')}>
          <DownloadsRow />
          {user && <SyncRow />}
          {user && <ExportRow />}
        </RowGroup>
        <RowGroup>
          <Row icon={Info} title={t('settings.about')} onPress={() => router.push('/settings/about')} />
        </RowGroup>
        {user && (
          <RowGroup>
            <SignOutRow />
            <Row
              icon={Trash}
              color="accent"
              title={t('settings.deleteAccount')}
              onPress={() => router.push('/settings/delete-account')}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
