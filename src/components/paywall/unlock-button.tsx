import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function UnlockButton() {
  const { t } = useTranslation();
  return <Button isWide icon={LockOpen} label={t('collection.unlock')} onPress={() => router.push('/paywall')} />;
}
