import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/hooks/use-formatters';
import { LEGAL_PAGES, openLegalPage } from '@/services/legal-pages';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

export function TermsNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <YStack mt="auto">
      <Text variant="meta" text="center">
        {t('signIn.agreement')}
      </Text>
      <XStack flexWrap="wrap" justify="center" columnGap={24}>
        {LEGAL_PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            onPress={() => openLegalPage(page, language)}
            style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
          >
            <Text variant="metaStrong" color="$accent">
              {t(`settings.${page}`)}
            </Text>
          </Touchable>
        ))}
      </XStack>
    </YStack>
  );
}
