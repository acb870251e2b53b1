import { styled, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useMutation, useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';

import { ErrorHint, Hint } from '@/components/ui/hint';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { useFormatters, useLanguage } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { api } from '@/services/api/api';
import { readBody } from '@/services/api/create-api-client';
import { signInWithGoogle } from '@/services/auth/sign-in';

import { GoogleLogo } from './google-logo';

const Divider = styled(View, { flex: 1, height: StyleSheet.hairlineWidth, bg: '$divider' });

function useIsGoogleAvailable(): boolean {
  // App Store guideline 4.8 may require an iOS build to leave third-party sign-in out.
  const enabled = Platform.OS !== 'ios' || process.env.EXPO_PUBLIC_IOS_GOOGLE_SIGN_IN !== 'false';
  const { data } = useQuery({ queryKey: ['providers'], queryFn: () => readBody(api.GET('/auth/providers')), enabled });
  return data?.google ?? false;
}

/** Renders nothing unless both the server and this build offer Google. */
export function GoogleSignIn() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { secureStorage } = useServices();
  const language = useLanguage();
  const colors = useColors();
  const isAvailable = useIsGoogleAvailable();
  const signIn = useMutation({ mutationFn: () => signInWithGoogle(secureStorage, language) });
  if (!isAvailable) return null;

  const { data: outcome, error, isPending } = signIn;
  const hasFailed = outcome !== undefined && outcome !== 'signedIn' && outcome !== 'cancelled';
  return (
    <YStack gap={12} mt={-4}>
      <XStack items="center" gap={12}>
        <Divider />
        <Text variant="meta">{t('signIn.or')}</Text>
        <Divider />
      </XStack>
      <Touchable aria-busy={isPending} onPress={() => isPending || signIn.mutate()}>
        <XStack minH={48} px={20} py={8} gap={10} items="center" justify="center" rounded={24} bg="$surfaceVariant">
          {isPending ? <ActivityIndicator color={colors.text} aria-hidden /> : <GoogleLogo />}
          <Text variant="bodyStrong" text="center" shrink={1}>
            {t('signIn.google')}
          </Text>
        </XStack>
      </Touchable>
      {outcome === 'cancelled' && <Hint icon={Info} text={t('signIn.googleCancelled')} />}
      {hasFailed && (
        <ErrorHint text={t(outcome === 'googleDenied' ? 'signIn.googleDeniedMessage' : 'signIn.googleFailedMessage')} />
      )}
      {error && <ErrorHint text={formatError(error)} />}
    </YStack>
  );
}
