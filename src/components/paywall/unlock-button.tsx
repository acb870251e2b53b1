import { router, useRoutePath } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function UnlockButton() {
  const { t } = useTranslation();
  const contentPath = useRoutePath();
  const openPaywall = () => router.navigate({ pathname: '/paywall', params: { contentPath } });
  return <Button isWide icon={LockOpen} label={t('collection.unlock')} onPress={openPaywall} />;
}
