import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { CollectionRow } from '@/components/collection/collection-row';
import { BrowseButton } from '@/components/navigation/browse-button';
import { EmptyState } from '@/components/ui/empty-state';
import { Hint } from '@/components/ui/hint';
import { IconButton } from '@/components/ui/icon-button';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useCatalog } from '@/hooks/use-catalog';
import { useDownloadStatus } from '@/hooks/use-download-status';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import type { CatalogCollection } from '@/lib/types';
import {
  getDownloadedFraction,
  removeDownload,
  sumDownloadedBytes,
  useDownloads,
  type Download,
} from '@/store/use-downloads';
import { useIsLocked } from '@/store/use-premium';

function DownloadRow({ download, collection }: { download: Download; collection: CatalogCollection }) {
  const { t } = useTranslation();
  const { formatText, formatByteSize } = useFormatters();
  const isLocked = useIsLocked(collection);
  const status = useDownloadStatus(download);
  const meta = isLocked
    ? t('downloads.locked')
    : joinMeta(t(`downloads.${status}`), formatByteSize(download.downloadedBytes));

  return (
    <CollectionRow
      collection={collection}
      meta={meta}
      status={status !== 'complete' && <ProgressBar fraction={getDownloadedFraction(download)} />}
      action={
        <IconButton
          icon={Trash}
          variant="plain"
          color="muted"
          label={t('downloads.removeNamed', { title: formatText(collection.title) })}
          onPress={() => removeDownload(collection.id)}
        />
      }
    />
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { collectionById } = useCatalog();
  const downloads = useDownloads((state) => state.downloads);

  return (
    <Screen>
      <NavigationBar title={t('downloads.title')} />
      <ScreenScrollView>
        {downloads.map((download) => {
          const collection = collectionById.get(download.collectionId);
          return collection && <DownloadRow key={collection.id} download={download} collection={collection} />;
        })}
        {downloads.length > 0 ? (
          <Hint
            icon={Smartphone}
            text={t('downloads.total', { size: formatByteSize(sumDownloadedBytes(downloads)) })}
          />
        ) : (
          <EmptyState scene={{ kind: 'ship', backdrop: 'coast', hue: 205 }} title={t('downloads.emptyTitle')}>
            <BrowseButton />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
