import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/settings/legal-links';
import { Text } from '@/components/ui/text';

export function TermsNotice() {
  const { t } = useTranslation();
  return (
    <YStack mt="auto">
      <Text variant="meta" text="center">
        {t('signIn.agreement')}
      </Text>
      <XStack flexWrap="wrap" justify="center" columnGap={16}>
        <LegalLinks />
      </XStack>
    </YStack>
  );
}
