import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { LinkRow } from '@/components/ui/link-row';
import { APP_STORE } from '@/services/purchases/app-store';
import { showToast } from '@/store/use-toast';

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const store = t(APP_STORE.nameKey);

  function openManagementPage() {
    Linking.openURL(APP_STORE.managementUrl).catch(() => showToast(t('paywall.manageFailed', { store })));
  }

  return (
    <LinkRow
      icon={CreditCard}
      title={t('paywall.manage')}
      description={t('paywall.manageDescription', { store })}
      onPress={openManagementPage}
    />
  );
}
