import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components/status/status-banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useSession } from '@/store/use-session';

import { PremiumCollections } from './premium-collections';
import { PurchaseNotice } from './purchase-notice';
import { SeePlansButton } from './see-plans-button';
import { SubscriptionCard } from './subscription-card';
import { SubscriptionRows } from './subscription-rows';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  const entitlement = useSession((state) => state.user?.entitlement);

  return (
    <Screen>
      <NavigationBar title={t('paywall.subscription')} />
      <StatusBanner />
      <ScreenScrollView>
        {entitlement ? (
          <>
            <SubscriptionCard entitlement={entitlement} />
            <PurchaseNotice />
            <SubscriptionRows productId={entitlement.productId} />
            <View mx={-12}>
              <PremiumCollections navigate={router.push} />
            </View>
          </>
        ) : (
          <EmptyState scene={{ kind: 'tower-temple', backdrop: 'forest', hue: 18 }} title={t('paywall.guestTitle')}>
            <Button label={t('common.signIn')} onPress={openSignIn} />
            <SeePlansButton variant="plain" />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
