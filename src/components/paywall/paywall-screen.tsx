import { useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, YStack } from 'tamagui';

import { BackButton } from '@/components/ui/navigation-bar';
import { usePurchaseIntent } from '@/hooks/use-purchase-intent';
import type { Entitlement } from '@/lib/types';
import { usePremium } from '@/store/use-premium';
import { useSession } from '@/store/use-session';
import { FLOATING_SHADOW } from '@/tamagui.config';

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
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const user = useSession((state) => state.user);
  usePurchaseIntent();

  return (
    // iOS presents a modal as a sheet that is already clear of the status bar.
    <YStack flex={1} bg="$background" pt={Platform.OS === 'ios' ? 0 : top}>
      <View
        flex={1}
        overflow="hidden"
        {...(Platform.OS !== 'ios' && { borderTopLeftRadius: '$sheet', borderTopRightRadius: '$sheet' })}
      >
        <View position="absolute" t={12} l={12} z={1} rounded="$pill" boxShadow={FLOATING_SHADOW}>
          <BackButton isModal />
        </View>
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 16 }}>
          <PremiumCovers height={Math.min(MAX_COVER_HEIGHT, Math.max(MIN_COVER_HEIGHT, height - OFFER_HEIGHT))} />
          {/* The key keeps signing in to an account that has Premium from looking like a purchase. */}
          <PaywallContent key={user?.id} entitlement={user?.entitlement} />
        </ScrollView>
      </View>
    </YStack>
  );
}
