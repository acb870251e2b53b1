import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMark } from '@/components/artwork/app-mark';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import type { User } from '@/lib/types';

const AVATAR_SIZE = 56;

function Identity({ avatar, title, detail }: { avatar: ReactNode; title: string; detail: string }) {
  return (
    <XStack items="center" gap={14}>
      {avatar}
      <YStack flex={1} gap={2}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="meta">{detail}</Text>
      </YStack>
    </XStack>
  );
}

function Avatar({ displayName }: Pick<User, 'displayName'>) {
  const initial = displayName?.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View
      width={AVATAR_SIZE}
      height={AVATAR_SIZE}
      items="center"
      justify="center"
      rounded="$pill"
      bg="$accent"
      aria-hidden
    >
      {initial ? (
        <Text variant="title" color="$onAccent" maxFontSizeMultiplier={1}>
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} color="onAccent" size={26} />
      )}
    </View>
  );
}

export function AccountCard({ user: { displayName, email } }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card p={14}>
      <Identity
        avatar={<Avatar displayName={displayName} />}
        title={displayName ?? t('settings.unnamedUser')}
        detail={email ?? t('settings.googleAccount')}
      />
    </Card>
  );
}

export function GuestCard() {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  return (
    <Card p={14} gap={14}>
      <Identity
        avatar={<AppMark size={AVATAR_SIZE} />}
        title={t('settings.guestTitle')}
        detail={t('settings.guestMessage')}
      />
      <Button label={t('common.signIn')} onPress={openSignIn} />
    </Card>
  );
}
