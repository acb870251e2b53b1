import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { StatusFilter } from '@/lib/map-places';

import { PinSwatch } from './map-pin';

export const STATUS_CHIPS_HEIGHT = 46;

const STATUS_FILTERS: StatusFilter[] = ['saved', 'visited', 'notVisited'];

interface StatusChipsProps {
  value?: StatusFilter;
  onChange: (value?: StatusFilter) => void;
}

/** Filters that double as the pins' legend. Pressing the active one turns it off. */
export function StatusChips({ value, onChange }: StatusChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: 12, gap: 6 }}
    >
      {STATUS_FILTERS.map((status) => {
        const isActive = status === value;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isActive}
            onPress={() => onChange(isActive ? undefined : status)}
            style={{ height: STATUS_CHIPS_HEIGHT, paddingTop: 2 }}
          >
            <XStack
              height={34}
              items="center"
              gap={6}
              pl={7}
              pr={12}
              rounded="$pill"
              bg={isActive ? '$text' : '$surface'}
              boxShadow="0 1px 4px rgba(0, 0, 0, 0.16)"
            >
              <PinSwatch status={status} />
              <Text variant="metaStrong" color={isActive ? '$background' : '$text'} maxFontSizeMultiplier={1.4}>
                {t(`map.${status}`)}
              </Text>
            </XStack>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
