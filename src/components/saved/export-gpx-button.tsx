import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { buildGpx, GPX_MIME_TYPE } from '@/lib/gpx';
import { joinMeta } from '@/lib/localized-text';
import type { SavedGroup } from '@/lib/saved-groups';
import { shareExport } from '@/services/exports';
import { showToast } from '@/store/use-toast';

export function ExportGpxButton({ groups }: { groups: SavedGroup[] }) {
  const { t } = useTranslation();
  const { formatText, formatCountry, formatError } = useFormatters();
  const services = useServices();

  function shareGpx() {
    const waypoints = groups.flatMap(({ collection, places }) =>
      places.map(({ lat, lng, title, date, locality, country }) => ({
        lat,
        lng,
        name: formatText(title),
        description: joinMeta(formatText(date), locality && formatText(locality), formatCountry(country)),
        category: collection ? formatText(collection.title) : t('saved.otherPlaces'),
      })),
    );
    return shareExport(services, {
      fileName: 'vikha-saved-places.gpx',
      mimeType: GPX_MIME_TYPE,
      writeFile: (path) => services.files.writeText(path, buildGpx(t('saved.exportName'), waypoints)),
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareGpx,
    onError: (error) => showToast(formatError(error)),
  });
  return <IconButton icon={Share} label={t('saved.exportGpx')} isDisabled={isPending} onPress={mutate} />;
}
