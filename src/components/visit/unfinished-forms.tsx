import { useFocusEffect } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { toVisitFields, type VisitForm } from '@/lib/visit-form';
import { getFormKey, listStoredForms } from '@/store/stored-visit-forms';

import { openVisitForm } from './open-visit-form';

/** Leads back to the forms of `placeId` that closed before they were saved or discarded. */
export function UnfinishedForms({ userId, placeId }: { userId: string; placeId: string }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const [storedForms, setStoredForms] = useState<VisitForm[]>([]);
  useFocusEffect(useCallback(() => setStoredForms(listStoredForms(userId)), [userId]));
  // The form of a draft is opened and discarded by its RejectionCard.
  const forms = storedForms.filter(({ target }) => target.placeId === placeId && !target.rejectionId);
  if (forms.length === 0) return null;

  return (
    <RowGroup>
      {forms.map(({ target, values }) => (
        <Row
          key={getFormKey(target)}
          icon={PencilLine}
          color="accent"
          title={t('visit.unfinished')}
          description={formatVisitDate(toVisitFields(values))}
          onPress={() => openVisitForm(target)}
        />
      ))}
    </RowGroup>
  );
}
