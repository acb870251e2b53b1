import { XStack, YStack } from '@tamagui/stacks';
import dayjs from 'dayjs';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters, useLanguage } from '@/hooks/use-formatters';
import type { VisitFormValues } from '@/lib/visit-form';

import { Calendar } from './calendar';

const PRECISIONS = ['day', 'month', 'year'] as const;

interface DateFieldProps {
  values: VisitFormValues;
  today: string;
  onChange: (change: Partial<VisitFormValues>) => void;
}

/** The date's row, which expands into the calendar. */
export function DateField({ values: { date, datePrecision }, today, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText =
    date === today && datePrecision === 'day'
      ? t('visit.today', { date: dayjs(date).locale(language).format('D MMMM') })
      : formatVisitDate({ visitDate: date, datePrecision });

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectDate(selectedDate: string) {
    onChange({ date: selectedDate });
    setIsExpanded(false);
  }

  return (
    <>
      <Touchable aria-label={`${t('visit.date')}: ${dateText}`} aria-expanded={isExpanded} onPress={toggleCalendar}>
        <XStack minH={56} items="center" gap={12} px={14} py={10}>
          <Icon icon={CalendarIcon} />
          <XStack flex={1} flexWrap="wrap" columnGap={12} justify="space-between">
            <Text variant="bodyStrong">{t('visit.date')}</Text>
            <Text variant="bodyStrong" color="$accent" shrink={1}>
              {dateText}
            </Text>
          </XStack>
        </XStack>
      </Touchable>
      {isExpanded && (
        <YStack pb={8} gap={4}>
          <YStack px={6}>
            <Text variant="meta" px={8}>
              {t('visit.precision')}
            </Text>
            <Segments
              options={PRECISIONS.map((value) => ({ value, label: t(`visit.${value}Precision`) }))}
              value={datePrecision}
              onChange={(value) => onChange({ datePrecision: value })}
            />
          </YStack>
          <Calendar key={datePrecision} date={date} precision={datePrecision} today={today} onSelect={selectDate} />
        </YStack>
      )}
    </>
  );
}
