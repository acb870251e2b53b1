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

/** States in text, for screen readers too, what the lock on a place's picture shows. */
export function LockedLabel() {
  const { t } = useTranslation();
  return <Label icon={Lock} color="muted" text={t('common.premium')} />;
}

/** The last lines of a place's row: its latest visit, sync state and lock, or with none of them its evidence labels. */
export function PlaceStatus({ place, isSavePending }: { place: CatalogPlace; isSavePending?: boolean }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const isLocked = useIsLocked(place);
  const lastVisit = useTravel((travel) => travel.visitsByPlaceId.get(place.id)?.at(-1));

  if (!lastVisit && !isLocked && !isSavePending) return <EvidenceLabels place={place} />;
  return (
    <>
      {lastVisit && (
        <Label
          icon={CircleCheck}
          color="visited"
          text={t('place.visitedOn', { date: formatVisitDate(lastVisit, 'short') })}
        />
      )}
      {(isSavePending || lastVisit?.isPending) && <PendingLabel />}
      {isLocked && <LockedLabel />}
    </>
  );
}
