import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row, RowGroup } from '@/components/ui/row-group';
import { useColors } from '@/hooks/use-colors';
import { usePurchaseActions } from '@/hooks/use-purchase-actions';
import type { Entitlement } from '@/lib/types';
import type { Plan } from '@/services/billing';
import { usePremium } from '@/store/use-premium';

import { ManageSubscriptionRow } from './manage-subscription-row';

const PERIOD_BY_PRODUCT_ID: Record<string, Plan['period']> = { monthly: 'month', yearly: 'year' };

/** Without a `productId` there is no store subscription to name or manage, so only Restore is offered. */
export function SubscriptionRows({ productId }: Pick<Entitlement, 'productId'>) {
  const { t } = useTranslation();
  const { muted } = useColors();
  const { activeRequest, startRestore } = usePurchaseActions();
  const hasPremium = usePremium((state) => state.hasPremium);
  const period = productId === null ? undefined : PERIOD_BY_PRODUCT_ID[productId];

  return (
    <RowGroup>
      {hasPremium && period && <Row icon={CalendarSync} title={t('paywall.plan')} value={t(`paywall.${period}Plan`)} />}
      {productId !== null && <ManageSubscriptionRow />}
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
