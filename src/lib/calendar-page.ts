import dayjs from 'dayjs';

import type { DatePrecision } from './types';
import { formatIsoDate, MIN_VISIT_DATE, truncateDate } from './visit-date';

/** The period that one cell of the calendar stands for. */
export type CalendarUnit = DatePrecision | 'decade';

export interface CalendarPage {
  /** The first day of each cell's period. */
  dates: string[];
  /** The empty cells before a month's first day, in a week that starts on Monday. */
  leadingCellCount: number;
  /** A date on the adjacent page; null at the end of the range. */
  previousDate: string | null;
  nextDate: string | null;
}

const PAGE_UNITS = { day: 'month', month: 'year', year: 'decade' } as const;

export function getPeriodStart(date: string, unit: CalendarUnit): string {
  return unit === 'decade' ? `${date.slice(0, 3)}0-01-01` : truncateDate(date, unit);
}

function addPeriods(date: string, count: number, unit: CalendarUnit): string {
  return formatIsoDate(unit === 'decade' ? dayjs(date).add(count * 10, 'year') : dayjs(date).add(count, unit));
}

function listPeriods(startDate: string, endDate: string, unit: CalendarUnit): string[] {
  const dates: string[] = [];
  for (let date = startDate; date < endDate; date = addPeriods(date, 1, unit)) dates.push(date);
  return dates;
}

/** Lays out the page of `unit` cells that holds `date`. Pages run from 1900 to the one that holds tomorrow. */
export function buildCalendarPage(date: string, unit: CalendarUnit, today: string): CalendarPage {
  const tomorrow = addPeriods(today, 1, 'day');
  if (unit === 'decade') {
    const dates = listPeriods(MIN_VISIT_DATE, tomorrow, unit);
    return { dates, leadingCellCount: 0, previousDate: null, nextDate: null };
  }

  const pageUnit = PAGE_UNITS[unit];
  const startDate = getPeriodStart(date, pageUnit);
  const endDate = addPeriods(startDate, 1, pageUnit);
  return {
    dates: listPeriods(startDate, endDate, unit),
    leadingCellCount: unit === 'day' ? (dayjs(startDate).day() + 6) % 7 : 0,
    previousDate: startDate > MIN_VISIT_DATE ? addPeriods(startDate, -1, pageUnit) : null,
    nextDate: endDate <= tomorrow ? endDate : null,
  };
}
