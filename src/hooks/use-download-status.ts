import { useIsOffline } from '@/store/use-connection';
import { isDownloadComplete, type Download } from '@/store/use-downloads';

export function useDownloadStatus(download: Download | undefined) {
  const isOffline = useIsOffline();
  if (!download) return 'notStarted';
  if (isDownloadComplete(download)) return 'complete';
  if (isOffline) return 'waiting';
  return download.isInterrupted ? 'interrupted' : 'inProgress';
}
