import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasCatalog } from '@/hooks/use-catalog';
import { useIsDark } from '@/hooks/use-colors';
import { useTravel } from '@/hooks/use-travel';
import { countPendingChanges } from '@/services/sync/operations';
import { useIsOffline } from '@/store/use-connection';

const BANNER_STYLE = { minH: 44, items: 'center', gap: 8, px: 14, py: 8, rounded: '$card' } as const;

function OfflineBanner() {
  const { t } = useTranslation();
  const isDark = useIsDark();
  const hasCatalog = useHasCatalog();
  const { visitCount, saveCount } = countPendingChanges(useTravel((travel) => travel.operations));
  const color = isDark ? 'text' : 'background';

  let detail = hasCatalog ? t('common.offlineHint') : '';
  if (saveCount > 0) detail = t('common.pendingChanges', { count: visitCount + saveCount });
  else if (visitCount > 0) detail = t('common.pendingVisits', { count: visitCount });

  return (
    <XStack {...BANNER_STYLE} role="status" bg={isDark ? '$surfaceVariant' : '$text'}>
      <Icon icon={CloudOff} color={color} size={16} />
      <XStack flex={1} flexWrap="wrap" columnGap={8}>
        <Text variant="metaStrong" color={`$${color}`} maxFontSizeMultiplier={1.5}>
          {t('common.offline')}
        </Text>
        <Text variant="meta" color={`$${color}`} opacity={0.8} shrink={1} maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      </XStack>
    </XStack>
  );
}

function RejectionBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push('/settings/sync')}>
      <XStack {...BANNER_STYLE} bg="$uncertainBackground">
        <Icon icon={TriangleAlert} color="uncertain" size={16} />
        <Text variant="metaStrong" color="$uncertain" flex={1} maxFontSizeMultiplier={1.5}>
          {t('common.rejectedChanges', { count })}
        </Text>
        <Icon icon={ChevronRight} color="uncertain" size={16} />
      </XStack>
    </Touchable>
  );
}

/** Tells that the app is offline, or that a change was refused. Goes under a tab's header. */
export function StatusBanner() {
  const isOffline = useIsOffline();
  const rejectionCount = useTravel((travel) => travel.rejections.length);
  if (!isOffline && rejectionCount === 0) return null;

  return (
    <YStack px="$cardMargin" pb="$rowGap" gap="$rowGap">
      {isOffline && <OfflineBanner />}
      {rejectionCount > 0 && <RejectionBanner count={rejectionCount} />}
    </YStack>
  );
}
