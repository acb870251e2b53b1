import { YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorHint } from '@/components/ui/hint';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { useFreshFix } from '@/hooks/use-fresh-fix';
import { useTravel } from '@/hooks/use-travel';
import { computeDistanceKm } from '@/lib/distance';
import type { CatalogPlace } from '@/lib/types';
import { findDateError } from '@/lib/visit-date';
import {
  findRecentPastVisit,
  hasDuplicateDate,
  toVisitFields,
  VERIFICATION_RADIUS_KM,
  type VisitForm,
  type VisitFormValues,
} from '@/lib/visit-form';

import { DateField } from './date-field';
import { FormNotice } from './form-notice';
import { SwitchIndicator } from './switch-indicator';

interface DateSectionProps {
  place: CatalogPlace;
  form: VisitForm;
  today: string;
  /** A visit that is being saved would count as its own duplicate. */
  isSaving: boolean;
  onChange: (change: Partial<VisitFormValues>) => void;
}

/** When the visit was, whether the location confirms it, and what is wrong with the date. */
export function DateSection({ place, form: { base, values }, today, isSaving, onChange }: DateSectionProps) {
  const { t } = useTranslation();
  const { formatDistance, formatVisitDate } = useFormatters();
  const fix = useFreshFix();
  const visits = useTravel((travel) => travel.visitsByPlaceId.get(place.id)) ?? [];
  const visitById = useTravel((travel) => travel.visitById);
  const [pastVisit] = useState(() => findRecentPastVisit(visitById.values(), today, Date.now()));
  const fields = toVisitFields(values);
  const dateError = findDateError(fields.visitDate, today);
  const distanceKm = fix ? computeDistanceKm(fix, place) : Infinity;
  const isToday = values.datePrecision === 'day' && values.date === today;
  const canVerify = isToday && distanceKm <= VERIFICATION_RADIUS_KM;

  return (
    <YStack gap="$rowGap">
      <RowGroup>
        <DateField values={values} today={today} onChange={onChange} />
        {pastVisit && isToday && !base && (
          <Row
            icon={History}
            title={t('visit.sameAsLast')}
            description={formatVisitDate(pastVisit)}
            accessory={null}
            onPress={() => onChange({ date: pastVisit.visitDate, datePrecision: pastVisit.datePrecision })}
          />
        )}
        {canVerify && (
          <Row
            icon={MapPinCheck}
            title={t('visit.atPlaceNow')}
            description={t('visit.distanceAway', { distance: formatDistance(distanceKm) })}
            role="switch"
            aria-checked={fields.verifiedByLocation}
            onPress={() => onChange({ verifiedDate: fields.verifiedByLocation ? null : today })}
            accessory={<SwitchIndicator isOn={fields.verifiedByLocation} />}
          />
        )}
        {!canVerify && fields.verifiedByLocation && (
          <Row icon={MapPinCheck} title={t('visit.verified')} accessory={<Icon icon={Check} color="visited" />} />
        )}
      </RowGroup>
      {dateError && <ErrorHint text={t(`errors.${dateError}`)} />}
      {!isSaving && hasDuplicateDate(visits, fields, base?.id) && (
        <FormNotice icon={TriangleAlert} text={t('visit.duplicateDate')} />
      )}
    </YStack>
  );
}
