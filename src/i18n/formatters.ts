import 'dayjs/locale/uk';

import dayjs from 'dayjs';

import { resolveText } from '@/lib/localized-text';
import type { DatePrecision, Language, LocalizedText, VisitFields } from '@/lib/types';
import { ApiError } from '@/services/api/api-error';

import { i18n } from './i18n';

const DATE_FORMATS: Record<'long' | 'short', Record<DatePrecision, string>> = {
  long: { day: 'D MMMM YYYY', month: 'MMMM YYYY', year: 'YYYY' },
  short: { day: 'D MMM YYYY', month: 'MMM YYYY', year: 'YYYY' },
};

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const countryNames = new Intl.DisplayNames([language], { type: 'region' });
  const formatNumber = (value: number) => numberFormat.format(value);

  return {
    formatNumber,

    /** For labels and meta lines. `ContentText` also tags a text that fell back to the other language. */
    formatText: (text: LocalizedText) => resolveText(text, language).text,

    formatCountry: (countryCode: string) => countryNames.of(countryCode) ?? countryCode,

    /** Formats the local calendar date of an ISO 8601 `timestamp`. */
    formatTimestamp: (timestamp: string) => dayjs(timestamp).locale(language).format(DATE_FORMATS.long.day),

    formatVisitDate: (visit: Pick<VisitFields, 'visitDate' | 'datePrecision'>, length: 'long' | 'short' = 'long') =>
      dayjs(visit.visitDate).locale(language).format(DATE_FORMATS[length][visit.datePrecision]),

    formatDistance(distanceKm: number): string {
      const meters = Math.round(distanceKm * 100) * 10;
      if (meters < 1000) return t('common.meters', { value: meters });
      return t('common.kilometers', { value: formatNumber(distanceKm < 10 ? distanceKm : Math.round(distanceKm)) });
    },

    formatByteSize(byteCount: number): string {
      const kilobytes = Math.ceil(byteCount / 1000);
      if (kilobytes < 1000) return t('common.kilobytes', { value: kilobytes });
      return t('common.megabytes', { value: formatNumber(kilobytes / 1000) });
    },

    /** The one place that turns a thrown error into a message for the user. */
    formatError(error: unknown): string {
      if (!(error instanceof ApiError)) return t('errors.internal');
      // The second key covers a code that only a newer server knows.
      return error.problem ? t([`errors.${error.problem.code}`, 'errors.internal']) : t('errors.unreachable');
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export const formatters: Record<Language, Formatters> = { en: createFormatters('en'), uk: createFormatters('uk') };
