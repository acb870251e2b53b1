import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import { getSubscriptionState } from '@/lib/subscription-state';
import { countPendingChanges } from '@/services/sync/operations';
import { useIsOffline } from '@/store/use-connection';
import { sumDownloadedBytes, useDownloads } from '@/store/use-downloads';
import { usePremium } from '@/store/use-premium';
import { useSession } from '@/store/use-session';

const EXPIRY_KEYS = {
  renewing: 'paywall.renewingSummary',
  ending: 'settings.activeUntil',
  granted: 'settings.activeUntil',
  grace: 'settings.paymentDue',
  expired: 'settings.premiumEnded',
} as const;

export function SubscriptionRow() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const entitlement = useSession((state) => state.user?.entitlement);
  const hasPremium = usePremium((state) => state.hasPremium);
  const state = entitlement ? getSubscriptionState(entitlement, hasPremium) : 'free';
  const date = entitlement?.expiresAt && formatTimestamp(entitlement.expiresAt);

  return (
    <Row
      icon={state === 'grace' ? TriangleAlert : Crown}
      color={state === 'grace' ? 'uncertain' : 'text'}
      title={t('paywall.subscription')}
      value={t(hasPremium ? 'common.premium' : 'settings.none')}
      description={state === 'free' ? undefined : t(EXPIRY_KEYS[state], { date })}
      onPress={() => router.push('/settings/subscription')}
    />
  );
}

export function DownloadsRow() {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const downloads = useDownloads((state) => state.downloads);
  return (
    <Row
      icon={Download}
      title={t('downloads.title')}
      value={downloads.length > 0 ? formatByteSize(sumDownloadedBytes(downloads)) : t('settings.none')}
      onPress={() => router.push('/settings/downloads')}
    />
  );
}

export function SyncRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasPulled = useTravel((travel) => travel.hasPulled);
  const hasRejections = useTravel((travel) => travel.rejections.length > 0);
  const { visitCount, saveCount } = countPendingChanges(useTravel((travel) => travel.operations));

  function describeStatus() {
    if (hasRejections) return t('settings.syncRejected');
    if (visitCount + saveCount > 0) return t('settings.syncPending', { count: visitCount + saveCount });
    if (isOffline) return t('common.offline');
    return t(hasPulled ? 'settings.synced' : 'common.loading');
  }

  return (
    <Row
      icon={hasRejections ? TriangleAlert : RefreshCw}
      color={hasRejections ? 'uncertain' : 'text'}
      title={t('settings.sync')}
      value={describeStatus()}
      onPress={() => router.push('/settings/sync')}
    />
  );
}
