import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorHint, Hint } from '@/components/ui/hint';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCountdown } from '@/hooks/use-countdown';
import { useFormatters, useLanguage } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { requestSignInEmail } from '@/services/auth/sign-in';
import { useSignInEmail } from '@/store/use-sign-in-email';

import { CodeForm } from './code-form';

const RESEND_DELAY_SECONDS = 30;

export function InboxStep({ onChangeAddress }: { onChangeAddress: () => void }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { secureStorage } = useServices();
  const language = useLanguage();
  // Read once, because signing in clears the store while this screen is still closing.
  const [address] = useState(useSignInEmail((state) => state.address));
  const sentAt = useSignInEmail((state) => state.sentAt);
  const secondsLeft = useCountdown(sentAt, RESEND_DELAY_SECONDS);
  const resend = useMutation({ mutationFn: () => requestSignInEmail(secureStorage, address, language) });
  useAnnouncement(t(resend.isSuccess ? 'signIn.resent' : 'signIn.inboxTitle'));

  return (
    <>
      <Card items="center" gap={10} px={16} py={20}>
        <View p={16} rounded="$pill" bg="$accent">
          <Icon icon={MailOpen} color="onAccent" size={28} />
        </View>
        <YStack gap={2} width="100%">
          <Text variant="title" role="heading" aria-level={2} text="center" maxFontSizeMultiplier={1.5}>
            {t('signIn.inboxTitle')}
          </Text>
          <Text color="$muted" text="center">
            {t('signIn.inboxMessage')}
          </Text>
          <Text variant="bodyStrong" text="center">
            {address}
          </Text>
        </YStack>
      </Card>
      {/* A new message has a new code, so the field starts empty again. */}
      <CodeForm key={sentAt} />
      <YStack items="center" gap={4}>
        <XStack flexWrap="wrap" justify="center" width="100%">
          <Button
            isWide
            variant="plain"
            label={secondsLeft > 0 ? t('signIn.resendIn', { seconds: secondsLeft }) : t('signIn.resend')}
            isDisabled={secondsLeft > 0}
            isLoading={resend.isPending}
            onPress={resend.mutate}
          />
          <Button isWide variant="plain" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
        </XStack>
        {resend.isSuccess && <Hint icon={CircleCheck} color="visited" text={t('signIn.resent')} />}
        {resend.error && <ErrorHint text={formatError(resend.error)} />}
      </YStack>
    </>
  );
}
