import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Compass from 'lucide-react-native/icons/compass';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { useSubscription } from '@/hooks/use-subscription';
import type { Entitlement } from '@/lib/types';

import { PremiumCovers } from './premium-covers';
import { SeePlansButton } from './see-plans-button';

const STATUS_STYLES = {
  free: { icon: Compass, color: 'muted', background: 'surfaceVariant' },
  renewing: { icon: CircleCheck, color: 'visited', background: 'surfaceVariant' },
  ending: { icon: CalendarX, color: 'text', background: 'surfaceVariant' },
  grace: { icon: TriangleAlert, color: 'uncertain', background: 'uncertainBackground' },
  granted: { icon: Gift, color: 'visited', background: 'surfaceVariant' },
  expired: { icon: Lock, color: 'muted', background: 'surfaceVariant' },
} as const;

export function SubscriptionCard({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const { state, summary } = useSubscription(entitlement);

  return (
    <Card>
      <PremiumCovers height={120} />
      <YStack p={14} gap={6}>
        <Label text={t(`paywall.${state}Status`)} {...STATUS_STYLES[state]} />
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {t(state === 'free' ? 'paywall.freePlan' : 'paywall.productName')}
        </Text>
        <Text color="$muted">{summary}</Text>
        {(state === 'free' || state === 'expired') && (
          <View pt={8}>
            <SeePlansButton />
          </View>
        )}
      </YStack>
    </Card>
  );
}
