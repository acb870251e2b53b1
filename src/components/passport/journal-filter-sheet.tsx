import { XStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

/** The values of `field` that match at least one visit. */
function useFilterOptions(field: keyof JournalFilter): { value: string; label: string }[] {
  const { formatText } = useFormatters();
  const catalog = useCatalog();
  const visitById = useTravel((travel) => travel.visitById);
  const visitsByPlaceId = useTravel((travel) => travel.visitsByPlaceId);

  if (field === 'year') return listVisitYears([...visitById.values()]).map((year) => ({ value: year, label: year }));
  return listVisitedCollections(catalog, visitsByPlaceId).map(({ id, title }) => ({
    value: id,
    label: formatText(title),
  }));
}

interface JournalFilterSheetProps {
  field: keyof JournalFilter;
  selectedValue: string | null;
  onSelect: (value: string | null) => void;
  onDismiss: () => void;
}

/** Presents itself when mounted, and closes on a choice. */
export function JournalFilterSheet({ field, selectedValue, onSelect, onDismiss }: JournalFilterSheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const sheetRef = useRef<SheetRef>(null);
  const options = useFilterOptions(field);
  const labelKeys = FILTER_LABEL_KEYS[field];

  function selectValue(value: string | null) {
    onSelect(value);
    void sheetRef.current?.dismiss();
  }

  return (
    <Sheet
      ref={sheetRef}
      detents={[0.55, 0.9]}
      initialDetentIndex={0}
      scrollable
      onDidDismiss={onDismiss}
      header={
        <XStack items="center" pl={20} pr={8} pt={18}>
          <Text variant="cardTitle" role="heading" aria-level={2} flex={1}>
            {t(labelKeys.title)}
          </Text>
          <IconButton
            icon={X}
            variant="plain"
            color="muted"
            label={t('common.close')}
            onPress={() => sheetRef.current?.dismiss()}
          />
        </XStack>
      }
    >
      <FlatList
        role="radiogroup"
        nestedScrollEnabled
        data={[{ value: null, label: t(labelKeys.all) }, ...options]}
        keyExtractor={({ value }) => value ?? ''}
        contentContainerStyle={{ paddingHorizontal: 6, paddingBottom: bottom + 12 }}
        renderItem={({ item: { value, label } }) => (
          <Row
            role="radio"
            title={label}
            aria-checked={value === selectedValue}
            accessory={value === selectedValue ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => selectValue(value)}
          />
        )}
      />
    </Sheet>
  );
}
