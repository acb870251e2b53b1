import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { handleCallback, type CallbackParams } from '@/services/auth/sign-in';

import { SIGN_IN_SCENE } from './sign-in-hero';
import { useLeaveWhenSignedIn } from './use-leave-when-signed-in';

const FAILURE_SCENE = { kind: 'city-wall', backdrop: 'hills', hue: 18 } as const;

function CallbackFailure(props: { title: string; message: string; children: ReactNode }) {
  useAnnouncement(props.title);
  return <EmptyState scene={FAILURE_SCENE} {...props} />;
}

function CallbackStatus() {
  const { linkToken, error } = useLocalSearchParams<CallbackParams>();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { secureStorage } = useServices();
  const colors = useColors();
  const callback = useMutation({ mutationFn: (params: CallbackParams) => handleCallback(secureStorage, params) });
  const { mutate, data: outcome } = callback;
  useEffect(() => mutate({ linkToken, error }), [mutate, linkToken, error]);

  if (callback.isError) {
    return (
      <CallbackFailure title={t('signIn.failedTitle')} message={formatError(callback.error)}>
        <Button label={t('common.retry')} onPress={() => mutate({ linkToken, error })} />
      </CallbackFailure>
    );
  }
  if (outcome && outcome !== 'signedIn') {
    return (
      <CallbackFailure title={t(`signIn.${outcome}Title`)} message={t(`signIn.${outcome}Message`)}>
        <Button label={t('signIn.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />
      </CallbackFailure>
    );
  }
  return (
    <EmptyState scene={SIGN_IN_SCENE} title={t('signIn.verifying')}>
      <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
    </EmptyState>
  );
}

/** The screen that an e-mailed link or Google's redirect opens. */
export function CallbackScreen() {
  useLeaveWhenSignedIn();
  return (
    <Screen isModal>
      <NavigationBar isModal />
      <ScreenScrollView>
        <CallbackStatus />
      </ScreenScrollView>
    </Screen>
  );
}
