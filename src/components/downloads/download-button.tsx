import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import DownloadIcon from 'lucide-react-native/icons/download';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Sheet, type SheetRef } from '@/components/ui/sheet';
import { useDownloadStatus } from '@/hooks/use-download-status';
import {
  addDownload,
  getDownloadedFraction,
  isDownloadComplete,
  removeDownload,
  useDownloads,
} from '@/store/use-downloads';

import { DownloadPanel } from './download-panel';

/** Starts a collection's download, and opens the sheet with its size, progress and removal. */
export function DownloadButton({ collectionId }: { collectionId: string }) {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const download = useDownloads((state) => state.downloads.find((entry) => entry.collectionId === collectionId));
  const status = useDownloadStatus(download);

  function openDownload() {
    addDownload(collectionId);
    void sheetRef.current?.present();
  }

  async function discardDownload() {
    await sheetRef.current?.dismiss();
    removeDownload(collectionId);
  }

  return (
    <>
      <RoundButton label={t(`downloads.${status}`)} onPress={openDownload}>
        {download ? (
          <ProgressRing fraction={getDownloadedFraction(download)} size={28} strokeWidth={2.5}>
            {isDownloadComplete(download) ? (
              <Icon icon={Check} color="visited" size={15} />
            ) : (
              <Icon icon={ArrowDown} size={15} />
            )}
          </ProgressRing>
        ) : (
          <Icon icon={DownloadIcon} />
        )}
      </RoundButton>
      <Sheet ref={sheetRef}>
        {download && (
          <DownloadPanel download={download} onRemove={discardDownload} onClose={() => sheetRef.current?.dismiss()} />
        )}
      </Sheet>
    </>
  );
}
