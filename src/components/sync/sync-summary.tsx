import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorHint } from '@/components/ui/hint';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTravel } from '@/hooks/use-travel';
import type { Account } from '@/store/use-account';
import { useConnection, useIsOffline } from '@/store/use-connection';

async function attemptSync({ requestSync, travel }: Account): Promise<'complete' | 'incomplete'> {
  await requestSync();
  const isQueueEmpty = travel.getState().operations.length === 0;
  return isQueueEmpty && useConnection.getState().isServerReachable ? 'complete' : 'incomplete';
}

interface SyncSummaryProps {
  account: Account;
  pendingCount: number;
  rejectionCount: number;
}

export function SyncSummary({ account, pendingCount, rejectionCount }: SyncSummaryProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasPulled = useTravel((travel) => travel.hasPulled);
  const {
    mutate: requestSync,
    isPending: isSyncing,
    data: outcome,
  } = useMutation({ mutationFn: () => attemptSync(account) });

  function describeState() {
    if (pendingCount > 0) {
      const title = t('sync.pendingTitle', { count: pendingCount });
      const message = t(isOffline ? 'sync.offlineMessage' : 'sync.pendingMessage');
      return { icon: isOffline ? CloudOff : CloudUpload, color: 'text', title, message } as const;
    }
    if (rejectionCount > 0) {
      const title = t('common.rejectedChanges', { count: rejectionCount });
      return { icon: TriangleAlert, color: 'uncertain', title, message: t('sync.rejectedMessage') } as const;
    }
    if (!hasPulled) {
      const title = t('sync.notSyncedTitle');
      return {
        icon: isOffline ? CloudOff : RefreshCw,
        color: 'text',
        title,
        message: t('sync.notSyncedMessage'),
      } as const;
    }
    const message = t('sync.syncedMessage');
    if (isOffline) return { icon: CloudOff, color: 'text', title: t('common.offline'), message } as const;
    return { icon: CloudCheck, color: 'visited', title: t('sync.syncedTitle'), message } as const;
  }

  const { icon, color, title, message } = describeState();
  const hasFailed = outcome === 'incomplete' && (isOffline || pendingCount > 0);
  useAnnouncement(outcome === 'complete' ? title : undefined);

  return (
    <Card p={16} gap={14}>
      <YStack role="status" items="center" gap={4}>
        <View p={16} my={6} rounded="$pill" bg="$background">
          <Icon icon={icon} color={color} size={32} />
        </View>
        <Text variant="cardTitle" text="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="$muted" text="center">
          {message}
        </Text>
      </YStack>
      <Button
        variant={pendingCount > 0 ? 'primary' : 'secondary'}
        icon={RefreshCw}
        label={t('sync.syncNow')}
        isLoading={isSyncing}
        onPress={requestSync}
      />
      {hasFailed && <ErrorHint text={t(isOffline ? 'errors.unreachable' : 'sync.incomplete')} />}
    </Card>
  );
}
