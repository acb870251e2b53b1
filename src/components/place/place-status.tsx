import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/ui/label';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import type { CatalogPlace } from '@/lib/types';
import { useIsLocked } from '@/store/use-premium';

import { EvidenceLabels } from './evidence-labels';

export function PendingLabel() {
  const { t } = useTranslation();
  return <Label icon={CloudUpload} color="muted" text={t('place.waitingToSync')} />;
}

/** The last line of a place's row: its latest visit, else its lock, else its evidence labels. */
export function PlaceStatus({ place }: { place: CatalogPlace }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const isLocked = useIsLocked(place);
  const lastVisit = useTravel((travel) => travel.visitsByPlaceId.get(place.id)?.at(-1));

  if (lastVisit) {
    return (
      <>
        <Label
          icon={CircleCheck}
          color="visited"
          text={t('place.visitedOn', { date: formatVisitDate(lastVisit, 'short') })}
        />
        {lastVisit.isPending && <PendingLabel />}
      </>
    );
  }
  return isLocked ? <Label icon={Lock} color="muted" text={t('common.premium')} /> : <EvidenceLabels place={place} />;
}
