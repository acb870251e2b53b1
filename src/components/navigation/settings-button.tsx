import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function SettingsButton() {
  const { t } = useTranslation();
  return <IconButton icon={Settings} label={t('common.settings')} onPress={() => router.push('/settings')} />;
}
