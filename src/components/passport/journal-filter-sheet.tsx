import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { XStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row-group';
import { Sheet, type SheetRef } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { useTravel } from '@/hooks/use-travel';
import { listVisitedCollections, listVisitYears, type JournalFilter } from '@/lib/passport/journal';

import { FILTER_LABEL_KEYS } from './journal-filters';

interface FilterOptionsProps {
  field: keyof JournalFilter;
  filter: JournalFilter;
  onChange: (filter: JournalFilter) => void;
}

function FilterOptions({ field, filter, onChange }: FilterOptionsProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const catalog = useCatalog();
  const visitById = useTravel((travel) => travel.visitById);
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);
  const options =
    field === 'year'
      ? listVisitYears([...visitById.values()]).map((year) => ({ value: year, label: year }))
      : listVisitedCollections(catalog, visitsByPlaceId).map(({ id, title }) => ({
          value: id,
          label: formatText(title),
        }));

  return (
    <FlatList
      role="radiogroup"
      nestedScrollEnabled
      data={[{ value: null, label: t(FILTER_LABEL_KEYS[field].all) }, ...options]}
      keyExtractor={({ value }) => value ?? ''}
      contentContainerStyle={{ paddingHorizontal: 6, paddingBottom: 16 }}
      renderItem={({ item: { value, label } }) => (
        <Row
          role="radio"
          title={label}
          aria-checked={value === filter[field]}
          accessory={value === filter[field] ? <Icon icon={Check} color="accent" /> : null}
          onPress={() => onChange({ ...filter, [field]: value })}
        />
      )}
    />
  );
}

/** Offers the values of `field` that the user's visits have, and closes on a choice. */
export function JournalFilterSheet({
  sheetRef,
  field,
  filter,
  onChange,
}: FilterOptionsProps & { sheetRef: RefObject<SheetRef | null> }) {
  const { t } = useTranslation();

  function closeSheet() {
    void sheetRef.current?.dismiss();
  }

  function applyFilter(nextFilter: JournalFilter) {
    onChange(nextFilter);
    closeSheet();
  }

  return (
    <Sheet
      ref={sheetRef}
      detents={[0.55, 0.9]}
      scrollable
      header={
        <XStack items="center" pl={20} pr={8} pt={18}>
          <Text variant="cardTitle" role="heading" aria-level={2} flex={1}>
            {t(FILTER_LABEL_KEYS[field].title)}
          </Text>
          <IconButton icon={X} variant="plain" color="muted" label={t('common.close')} onPress={closeSheet} />
        </XStack>
      }
    >
      <FilterOptions field={field} filter={filter} onChange={applyFilter} />
    </Sheet>
  );
}
