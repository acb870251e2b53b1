import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useSession } from '@/store/use-session';
import { useSignInIntent } from '@/store/use-sign-in-intent';

import { SignInHero } from './sign-in-hero';

/** Says why Sign-in opened. The reason is read once, so the text does not change while the screen closes. */
export function SignInHeader() {
  const { t } = useTranslation();
  const [action] = useState(useSignInIntent((state) => state.intent?.action));
  const [isExpired] = useState(useSession((state) => state.endReason === 'expired'));
  const reason = isExpired ? 'expired' : (action?.kind ?? 'default');

  return (
    <>
      <SignInHero placeId={action && 'placeId' in action ? action.placeId : undefined} />
      <YStack gap={4} px={4}>
        <Text variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
          {t(`signIn.${reason}Title`)}
        </Text>
        <Text color="$muted">{t(`signIn.${reason}Message`)}</Text>
      </YStack>
    </>
  );
}
