import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/row-group';
import { useColors } from '@/hooks/use-colors';
import { usePurchaseActions } from '@/hooks/use-purchase-actions';
import type { Entitlement } from '@/lib/types';
import type { Plan } from '@/services/billing';
import { showToast } from '@/store/use-toast';

const STORE =
  Platform.OS === 'ios'
    ? { name: 'App Store', managementUrl: 'https://apps.apple.com/account/subscriptions' }
    : { name: 'Google Play', managementUrl: 'https://play.google.com/store/account/subscriptions' };

const PERIOD_BY_PRODUCT_ID: Record<string, Plan['period']> = { monthly: 'month', yearly: 'year' };

/** Without a `productId` there is no store subscription to name or manage, so only Restore is offered. */
export function SubscriptionRows({ productId }: Pick<Entitlement, 'productId'>) {
  const { t } = useTranslation();
  const { muted } = useColors();
  const { activeRequest, startRestore } = usePurchaseActions();
  const period = productId === null ? undefined : PERIOD_BY_PRODUCT_ID[productId];

  function openManagementPage() {
    Linking.openURL(STORE.managementUrl).catch(() => showToast(t('paywall.manageFailed', { store: STORE.name })));
  }

  return (
    <RowGroup>
      {period && <Row icon={CalendarSync} title={t('paywall.plan')} value={t(`paywall.${period}Plan`)} />}
      {productId !== null && (
        <Row
          role="link"
          icon={CreditCard}
          title={t('paywall.manage')}
          description={t('paywall.manageDescription', { store: STORE.name })}
          accessory={<Icon icon={ExternalLink} color="muted" size={18} />}
          onPress={openManagementPage}
        />
      )}
      <Row
        icon={RotateCcw}
        title={t('paywall.restorePurchases')}
        accessory={activeRequest === 'restore' ? <ActivityIndicator color={muted} aria-hidden /> : null}
        disabled={activeRequest !== null}
        onPress={startRestore}
      />
    </RowGroup>
  );
}
