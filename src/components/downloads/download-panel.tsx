import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDownloadStatus } from '@/hooks/use-download-status';
import { useFormatters } from '@/hooks/use-formatters';
import { getDownloadedFraction, type Download } from '@/store/use-downloads';

interface DownloadPanelProps {
  download: Download;
  onRemove: () => void;
  onClose: () => void;
}

export function DownloadPanel({ download, onRemove, onClose }: DownloadPanelProps) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const status = useDownloadStatus(download);
  const isComplete = status === 'complete';
  const isStalled = status === 'waiting' || status === 'interrupted';
  const total = formatByteSize(download.totalBytes);
  const downloaded = formatByteSize(download.downloadedBytes);
  useAnnouncement(t(`downloads.${status}`));

  return (
    <YStack px="$textMargin" pt={32} pb={16} gap={16}>
      <YStack gap={4}>
        <Text variant="cardTitle" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
          {t(`downloads.${status}`)}
        </Text>
        <Text color="$muted" maxFontSizeMultiplier={1.5}>
          {t(isStalled ? `downloads.${status}Message` : 'downloads.message')}
        </Text>
      </YStack>
      {download.totalBytes > 0 && (
        <YStack gap={6}>
          <ProgressBar fraction={getDownloadedFraction(download)} />
          <Text variant="meta">{isComplete ? total : t('downloads.progress', { downloaded, total })}</Text>
        </YStack>
      )}
      <YStack gap={4}>
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        <Button variant="plain" label={t(isComplete ? 'downloads.remove' : 'downloads.cancel')} onPress={onRemove} />
      </YStack>
    </YStack>
  );
}
