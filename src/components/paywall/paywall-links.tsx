import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { XStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/hooks/use-formatters';
import { usePurchaseActions } from '@/hooks/use-purchase-actions';
import { LEGAL_PAGES, openLegalPage } from '@/services/legal-pages';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

interface FooterLinkProps extends Pick<TouchableProps, 'onPress' | 'role' | 'disabled'> {
  label: string;
  isLoading?: boolean;
}

function FooterLink({ label, isLoading, ...touchableProps }: FooterLinkProps) {
  const { accent } = useColors();
  return (
    <Touchable aria-busy={isLoading} {...touchableProps}>
      <XStack minH={MIN_TOUCH_SIZE} items="center" gap={6} px={8}>
        {isLoading && <ActivityIndicator color={accent} aria-hidden />}
        <Text variant="metaStrong" color="$accent">
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}

export function PaywallLinks() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { activeRequest, startRestore } = usePurchaseActions();

  return (
    <XStack flexWrap="wrap" justify="space-around">
      <FooterLink
        label={t('paywall.restore')}
        isLoading={activeRequest === 'restore'}
        disabled={activeRequest === 'purchase'}
        onPress={startRestore}
      />
      {LEGAL_PAGES.map((page) => (
        <FooterLink key={page} role="link" label={t(`paywall.${page}`)} onPress={() => openLegalPage(page, language)} />
      ))}
    </XStack>
  );
}
