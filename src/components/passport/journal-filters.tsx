import { XStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import type { JournalFilter } from '@/lib/passport/journal';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

export const FILTER_LABEL_KEYS = {
  collectionId: { title: 'passport.collectionFilter', all: 'passport.allCollections' },
  year: { title: 'passport.yearFilter', all: 'passport.allYears' },
} as const;

interface FilterButtonProps {
  field: keyof JournalFilter;
  /** Null while the field matches every visit. */
  valueLabel: string | null;
  onPress: (field: keyof JournalFilter) => void;
}

function FilterButton({ field, valueLabel, onPress }: FilterButtonProps) {
  const { t } = useTranslation();
  const { title, all } = FILTER_LABEL_KEYS[field];
  const label = valueLabel ?? t(all);
  const [color, background] =
    valueLabel === null ? (['text', '$surface'] as const) : (['onAccent', '$accent'] as const);

  return (
    <Touchable aria-label={`${t(title)}: ${label}`} onPress={() => onPress(field)} style={{ maxWidth: '100%' }}>
      <XStack minH={MIN_TOUCH_SIZE} items="center" gap={4} pl={16} pr={12} rounded="$pill" bg={background}>
        <Text variant="metaStrong" color={`$${color}`} shrink={1} numberOfLines={1}>
          {label}
        </Text>
        <Icon icon={ChevronDown} color={color} size={16} />
      </XStack>
    </Touchable>
  );
}

export function JournalFilters({ filter, onEdit }: { filter: JournalFilter; onEdit: FilterButtonProps['onPress'] }) {
  const { formatText } = useFormatters();
  const collection = useCatalog().collectionById.get(filter.collectionId ?? '');
  return (
    <XStack flexWrap="wrap" gap={8}>
      <FilterButton
        field="collectionId"
        valueLabel={collection ? formatText(collection.title) : null}
        onPress={onEdit}
      />
      <FilterButton field="year" valueLabel={filter.year} onPress={onEdit} />
    </XStack>
  );
}
