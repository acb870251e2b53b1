import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePlans } from '@/hooks/use-plans';
import { usePurchaseActions } from '@/hooks/use-purchase-actions';
import { getIntendedPlanId } from '@/hooks/use-purchase-intent';
import { useIsSignedIn } from '@/hooks/use-travel';
import { usePurchaseStatus } from '@/store/use-purchase-status';

import { PaywallLinks } from './paywall-links';
import { PlanPicker } from './plan-picker';
import { PlansPlaceholder } from './plans-placeholder';
import { PremiumBenefits } from './premium-benefits';
import { PremiumCollections } from './premium-collections';
import { PurchaseNotice } from './purchase-notice';

/** The Paywall for someone without Premium. */
export function PaywallOffer() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { plans, isFetching, reloadPlans } = usePlans();
  const { activeRequest, startPurchase } = usePurchaseActions();
  const hasUndeliveredReceipts = usePurchaseStatus((state) => state.hasUndeliveredReceipts);
  const [selectedPlanId, setSelectedPlanId] = useState(getIntendedPlanId);

  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isPurchasing = activeRequest === 'purchase';
  const isBusy = activeRequest !== null || hasUndeliveredReceipts;

  return (
    <>
      <YStack px="$cardMargin" pt={18} gap={14}>
        <PremiumBenefits />
        {plan ? (
          <PlanPicker plans={plans} selectedPlanId={plan.id} isDisabled={isBusy} onSelect={setSelectedPlanId} />
        ) : (
          <PlansPlaceholder isLoading={isFetching} onRetry={reloadPlans} />
        )}
        <PurchaseNotice />
        <YStack gap={8}>
          <Button
            label={t('paywall.subscribe')}
            isLoading={isPurchasing}
            isDisabled={!isPurchasing && (!plan || isBusy)}
            onPress={() => plan && startPurchase(plan.id)}
          />
          {plan && (
            <Text variant="meta" text="center" px={8} pt={2}>
              {t('paywall.renewalTerms')} {!isSignedIn && t('paywall.guestHint')}
            </Text>
          )}
          <PaywallLinks />
        </YStack>
      </YStack>
      <PremiumCollections navigate={router.replace} />
    </>
  );
}
