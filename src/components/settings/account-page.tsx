import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_SCENE } from '@/components/sign-in/sign-in-hero';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import type { User } from '@/lib/types';
import { useSession } from '@/store/use-session';

/** A page of Settings that needs an account. A guest is offered Sign-in instead. */
export function AccountPage({ title, children }: { title: string; children: (user: User) => ReactNode }) {
  const { t } = useTranslation();
  const user = useSession((state) => state.user);
  const openSignIn = useOpenSignIn();
  return (
    <Screen>
      <NavigationBar title={title} />
      {user ? (
        children(user)
      ) : (
        <ScreenScrollView>
          <EmptyState scene={SIGN_IN_SCENE} title={t('settings.signInRequired')}>
            <Button label={t('common.signIn')} onPress={openSignIn} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
