import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/settings/legal-links';
import { FooterLink } from '@/components/ui/footer-link';
import { usePurchaseActions } from '@/hooks/use-purchase-actions';

export function PaywallLinks() {
  const { t } = useTranslation();
  const { activeRequest, startRestore } = usePurchaseActions();

  return (
    <XStack flexWrap="wrap" justify="space-around">
      <FooterLink
        label={t('paywall.restore')}
        isLoading={activeRequest === 'restore'}
        disabled={activeRequest === 'purchase'}
        onPress={startRestore}
      />
      <LegalLinks />
    </XStack>
  );
}
