import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCollapsingBar } from '@/components/ui/collapsing-bar';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { usePurchaseIntent } from '@/hooks/use-purchase-intent';
import type { Entitlement } from '@/lib/types';
import { usePremium } from '@/store/use-premium';
import { useSession } from '@/store/use-session';

import { PaywallOffer } from './paywall-offer';
import { AlreadySubscribed, PurchaseSuccess } from './premium-confirmation';
import { PremiumCovers } from './premium-covers';

/** The height that the offer needs down to its Subscribe button. The covers take what is left, within limits. */
const OFFER_HEIGHT = 450;
const MIN_COVER_HEIGHT = 112;
const MAX_COVER_HEIGHT = 190;

function PaywallContent({ entitlement }: { entitlement: Entitlement | undefined }) {
  const hasPremium = usePremium((state) => state.hasPremium);
  const [hasShownOffer, setHasShownOffer] = useState(!hasPremium);
  if (!hasPremium && !hasShownOffer) setHasShownOffer(true);

  if (!hasPremium || !entitlement) return <PaywallOffer />;
  return hasShownOffer ? <PurchaseSuccess /> : <AlreadySubscribed entitlement={entitlement} />;
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const coverHeight = Math.min(MAX_COVER_HEIGHT, Math.max(MIN_COVER_HEIGHT, height - OFFER_HEIGHT));
  const { isCollapsed, handleScroll } = useCollapsingBar(coverHeight);
  const user = useSession((state) => state.user);
  usePurchaseIntent();

  // iOS presents a modal as a rounded sheet below the status bar; Android needs that shape drawn.
  const sheetShape =
    Platform.OS !== 'ios' && ({ mt: top, borderTopLeftRadius: '$sheet', borderTopRightRadius: '$sheet' } as const);

  return (
    <YStack flex={1} bg="$background">
      <View flex={1} overflow="hidden" {...sheetShape}>
        <View position="absolute" t={0} l={0} r={0} z={1} pt={4} bg={isCollapsed ? '$background' : 'transparent'}>
          <NavigationBar isModal title={isCollapsed ? t('paywall.productName') : undefined} />
        </View>
        <ScrollView
          onScroll={handleScroll}
          scrollEventThrottle={16}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 16 }}
        >
          <PremiumCovers height={coverHeight} />
          {/* The key keeps signing in to an account that has Premium from looking like a purchase. */}
          <PaywallContent key={user?.id} entitlement={user?.entitlement} />
        </ScrollView>
      </View>
    </YStack>
  );
}
