import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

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
  const { formatDistance } = useFormatters();
  const fix = useFreshFix();
  const visits = useTravel((travel) => travel.visitsByPlaceId.get(place.id)) ?? [];
  const fields = toVisitFields(values);
  const dateError = findDateError(fields.visitDate, today);
  const distanceKm = fix ? computeDistanceKm(fix, place) : Infinity;
  const canVerify = distanceKm <= VERIFICATION_RADIUS_KM && values.datePrecision === 'day' && values.date === today;

  return (
    <YStack gap="$rowGap">
      <RowGroup>
        <DateField values={values} today={today} onChange={onChange} />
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
