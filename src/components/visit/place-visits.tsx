import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectionCard } from '@/components/sync/rejection-card';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { useTravel } from '@/hooks/use-travel';
import type { CatalogPlace, LocalVisit } from '@/lib/types';
import { useAccount } from '@/store/use-account';

import { Celebration } from './celebration';
import { PlaceStamp } from './place-stamp';
import { UnfinishedForms } from './unfinished-forms';
import { VisitRow } from './visit-row';

const MAX_ROW_COUNT = 3;

/** Lists `visits` in date order. A long list collapses to the first, which dates the stamp, and the latest. */
function VisitList({ place, visits }: { place: CatalogPlace; visits: LocalVisit[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = visits.length > MAX_ROW_COUNT;
  const shownVisits = isCollapsible && !isExpanded ? [...visits.slice(0, 1), ...visits.slice(-1)] : visits;

  return (
    <RowGroup>
      {shownVisits.map((visit, index) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          stamp={index === 0 && <PlaceStamp place={place} visits={visits} size={76} />}
        />
      ))}
      {isCollapsible && (
        <Button
          variant="plain"
          label={isExpanded ? t('visit.showFewer') : t('visit.showAll', { count: visits.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

/** The user's visits to `place`, and what they entered for it that is not saved yet. */
export function PlaceVisits({ place }: { place: CatalogPlace }) {
  const account = useAccount((state) => state.account);
  const visits = useTravel((travel) => travel.visitsByPlaceId.get(place.id));
  const rejections = useTravel((travel) => travel.rejections).filter(({ placeId }) => placeId === place.id);
  if (!account) return null;

  return (
    <>
      {visits && <VisitList place={place} visits={visits} />}
      {visits && <Celebration place={place} visits={visits} />}
      <UnfinishedForms userId={account.userId} placeId={place.id} />
      {rejections.map((rejection) => (
        <RejectionCard key={rejection.id} account={account} rejection={rejection} isOnPlace />
      ))}
    </>
  );
}
