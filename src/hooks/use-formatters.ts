import { useTranslation } from 'react-i18next';

import { formatters, type Formatters } from '@/i18n/formatters';
import type { Language } from '@/lib/types';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'uk' ? 'uk' : 'en';
}

export function useFormatters(): Formatters {
  return formatters[useLanguage()];
}
