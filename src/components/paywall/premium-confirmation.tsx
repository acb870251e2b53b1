import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Seal } from '@/components/artwork/seal';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSubscription } from '@/hooks/use-subscription';
import type { Entitlement } from '@/lib/types';

import { useClosePaywall } from './use-close-paywall';

export const SUCCESS_DURATION_MS = 2000;
const SEAL_HUE = 12;

function Confirmation({ title, message, children }: { title: string; message: string; children?: ReactNode }) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <YStack grow={1} justify="center" gap={16} px="$textMargin" pt={20}>
      <View self="center" rotate="-6deg">
        <Animated.View entering={ZoomIn}>
          <Seal hue={SEAL_HUE} title={t('paywall.productName')} caption={t('paywall.sealCaption')} size={148} />
        </Animated.View>
      </View>
      <YStack gap={4}>
        <Text variant="title" role="heading" aria-level={1} text="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="$muted" text="center">
          {message}
        </Text>
      </YStack>
      <YStack gap={4}>{children}</YStack>
    </YStack>
  );
}

/** Confirms a new subscription, then returns to the screen that opened the Paywall. */
export function PurchaseSuccess() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const closePaywall = useClosePaywall();

  useEffect(() => {
    if (!isFocused) return;
    void notificationAsync(NotificationFeedbackType.Success);
    const timer = setTimeout(closePaywall, SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, closePaywall]);

  return <Confirmation title={t('paywall.successTitle')} message={t('paywall.successMessage')} />;
}

export function AlreadySubscribed({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const { summary } = useSubscription(entitlement);
  const closePaywall = useClosePaywall();
  return (
    <Confirmation title={t('paywall.subscribedTitle')} message={summary}>
      <Button label={t('paywall.continue')} onPress={closePaywall} />
      <Button
        variant="plain"
        label={t('paywall.viewSubscription')}
        onPress={() => router.dismissTo('/settings/subscription')}
      />
    </Confirmation>
  );
}
