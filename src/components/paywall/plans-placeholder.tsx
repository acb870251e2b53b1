import { YStack } from '@tamagui/stacks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const PLAN_CARD_HEIGHT = 68;

/** Replaces the plans while they load, and when the store has none to offer. */
export function PlansPlaceholder({ isLoading, onRetry }: { isLoading: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(isLoading ? undefined : t('paywall.plansUnavailable'));

  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={PLAN_CARD_HEIGHT} rounded="$card" mb="$rowGap" />
        <SkeletonBlock height={PLAN_CARD_HEIGHT} rounded="$card" />
      </Skeleton>
    );
  }
  return (
    <Card items="center" gap={12} p={16}>
      <YStack role="alert" self="stretch" gap={4}>
        <Text variant="bodyStrong" text="center">
          {t('paywall.plansUnavailable')}
        </Text>
        <Text variant="meta" text="center">
          {t('paywall.plansUnavailableMessage')}
        </Text>
      </YStack>
      <Button variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </Card>
  );
}
