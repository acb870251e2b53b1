import * as fc from 'fast-check';

import { buildCalendarPage } from './calendar-page';

const TODAY = '2026-03-15';

test('lays out every day of any month under its weekday', () => {
  const property = fc.property(fc.integer({ min: 1900, max: 2026 }), fc.nat(11), (year, monthIndex) => {
    const getDate = (day: number) => new Date(Date.UTC(year, monthIndex, day));
    const dayCount = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
    const expectedDates = Array.from({ length: dayCount }, (_, index) =>
      getDate(index + 1)
        .toISOString()
        .slice(0, 10),
    );

    const page = buildCalendarPage(expectedDates[27], 'day', TODAY);

    expect(page.dates).toEqual(expectedDates);
    expect((page.leadingCellCount + 1) % 7).toBe(getDate(1).getUTCDay());
  });
  fc.assert(property, { seed: 1900 });
});

test.each(['day', 'month', 'year'] as const)('has no %s page before 1900', (unit) => {
  expect(buildCalendarPage('1900-01-20', unit, TODAY).previousDate).toBeNull();
});

test('ends at the page that holds tomorrow', () => {
  expect(buildCalendarPage('2026-12-01', 'day', '2026-12-30').nextDate).toBeNull();
  expect(buildCalendarPage('2026-12-01', 'day', '2026-12-31').nextDate).toBe('2027-01-01');
});

test('lists every decade from 1900 to the current one on one page', () => {
  const { dates } = buildCalendarPage(TODAY, 'decade', TODAY);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([13, '1900-01-01', '2020-01-01']);
});
