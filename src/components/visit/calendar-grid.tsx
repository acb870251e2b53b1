import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/hooks/use-formatters';
import { getPeriodStart, type CalendarPage, type CalendarUnit } from '@/lib/calendar-page';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

/** Widths are rounded down, so that pixel rounding never wraps the last cell of a row. */
const CELL_LAYOUTS = {
  day: { width: '14.28%', textFormat: 'D', labelFormat: 'D MMMM YYYY' },
  month: { width: '33.33%', textFormat: 'MMMM', labelFormat: 'MMMM YYYY' },
  year: { width: '24.99%', textFormat: 'YYYY', labelFormat: 'YYYY' },
  decade: { width: '33.33%', textFormat: 'YYYY', labelFormat: 'YYYY' },
} as const;

const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];

interface CalendarGridProps {
  page: CalendarPage;
  unit: CalendarUnit;
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export function CalendarGrid({ page, unit, selectedDate, today, onSelect }: CalendarGridProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, textFormat, labelFormat } = CELL_LAYOUTS[unit];
  const selectedPeriod = getPeriodStart(selectedDate, unit);
  const currentPeriod = getPeriodStart(today, unit);

  function formatCell(date: string, format: string) {
    const text = dayjs(date).locale(language).format(format);
    return unit === 'decade' ? t('visit.decade', { year: text }) : text;
  }

  function getCellColor(date: string) {
    if (date === selectedPeriod) return '$onAccent';
    if (date === currentPeriod) return '$accent';
    return date > today ? '$muted' : '$text';
  }

  return (
    <XStack flexWrap="wrap">
      {unit === 'day' &&
        WEEKDAY_INDEXES.map((index) => (
          <View key={index} width={width} pb={4} aria-hidden>
            <Text variant="caption" text="center" textTransform="capitalize" maxFontSizeMultiplier={1.4}>
              {dayjs(today).day(index).locale(language).format('dd')}
            </Text>
          </View>
        ))}
      {Array.from({ length: page.leadingCellCount }, (_, index) => (
        <View key={index} width={width} />
      ))}
      {page.dates.map((date) => (
        <Touchable
          key={date}
          role="radio"
          aria-label={formatCell(date, labelFormat)}
          aria-checked={date === selectedPeriod}
          onPress={() => onSelect(date)}
          style={{ width, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }}
        >
          <View
            minW={40}
            height={40}
            px={unit === 'day' ? 0 : 8}
            justify="center"
            rounded={20}
            bg={date === selectedPeriod ? '$accent' : '$surface'}
          >
            <Text
              variant={date > today ? 'body' : 'bodyStrong'}
              color={getCellColor(date)}
              text="center"
              textTransform={unit === 'month' ? 'capitalize' : 'none'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {formatCell(date, textFormat)}
            </Text>
          </View>
        </Touchable>
      ))}
    </XStack>
  );
}
