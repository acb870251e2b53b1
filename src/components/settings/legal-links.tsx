import { useTranslation } from 'react-i18next';

import { FooterLink } from '@/components/ui/footer-link';
import { useLanguage } from '@/hooks/use-formatters';
import { LEGAL_PAGES, openLegalPage } from '@/services/legal-pages';

export function LegalLinks() {
  const { t } = useTranslation();
  const language = useLanguage();
  return LEGAL_PAGES.map((page) => (
    <FooterLink
      key={page}
      role="link"
      label={t(`settings.${page}Link`)}
      onPress={() => openLegalPage(page, language)}
    />
  ));
}
