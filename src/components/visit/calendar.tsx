import { XStack, YStack } from '@tamagui/stacks';
import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/hooks/use-formatters';
import { buildCalendarPage, getPeriodStart, type CalendarUnit } from '@/lib/calendar-page';
import type { DatePrecision } from '@/lib/types';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

import { CalendarGrid } from './calendar-grid';

const FINER_UNITS = { decade: 'year', year: 'month', month: 'day' } as const;
const UNIT_LABEL_KEYS = { month: 'visit.chooseMonth', year: 'visit.chooseYear', decade: 'visit.chooseDecade' } as const;

interface UnitButtonProps {
  unit: keyof typeof UNIT_LABEL_KEYS;
  value: string;
  onPress: (unit: CalendarUnit) => void;
}

function UnitButton({ unit, value, onPress }: UnitButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t(UNIT_LABEL_KEYS[unit], { value })} onPress={() => onPress(unit)}>
      <XStack minH={MIN_TOUCH_SIZE} items="center" gap={2} pr={8}>
        <Text variant="rowTitle" textTransform="capitalize" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={16} />
      </XStack>
    </Touchable>
  );
}

interface CalendarProps {
  date: string;
  precision: DatePrecision;
  today: string;
  onSelect: (date: string) => void;
}

/** Picks a day, a month or a year. Its header zooms out as far as decades, and a cell zooms back in. */
export function Calendar({ date, precision, today, onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<CalendarUnit>(precision);
  const [pageDate, setPageDate] = useState(date);
  const page = buildCalendarPage(pageDate, unit, today);
  const localizedDate = dayjs(pageDate).locale(useLanguage());
  const decadeYear = dayjs(getPeriodStart(pageDate, 'decade')).year();

  function selectCell(cellDate: string) {
    if (unit === 'day' || unit === precision) return onSelect(cellDate);
    setPageDate(cellDate);
    setUnit(FINER_UNITS[unit]);
  }

  return (
    <YStack>
      {unit !== 'decade' && (
        <XStack items="center" pl={14} pr={2}>
          <XStack flex={1} flexWrap="wrap">
            {unit === 'day' && <UnitButton unit="month" value={localizedDate.format('MMMM')} onPress={setUnit} />}
            {unit === 'year' ? (
              <UnitButton unit="decade" value={`${decadeYear}–${decadeYear + 9}`} onPress={setUnit} />
            ) : (
              <UnitButton unit="year" value={localizedDate.format('YYYY')} onPress={setUnit} />
            )}
          </XStack>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('visit.earlier')}
            isDisabled={!page.previousDate}
            onPress={() => setPageDate(page.previousDate ?? pageDate)}
          />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('visit.later')}
            isDisabled={!page.nextDate}
            onPress={() => setPageDate(page.nextDate ?? pageDate)}
          />
        </XStack>
      )}
      <CalendarGrid page={page} unit={unit} selectedDate={date} today={today} onSelect={selectCell} />
    </YStack>
  );
}
