import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/ui/form-scroll-view';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Screen } from '@/components/ui/screen';
import { discardAbandonedIntent } from '@/services/auth/sign-in-state';
import { hasPendingEmail } from '@/store/use-sign-in-email';

import { EmailForm } from './email-form';
import { GoogleSignIn } from './google-sign-in';
import { InboxStep } from './inbox-step';
import { SignInHeader } from './sign-in-header';
import { TermsNotice } from './terms-notice';
import { useLeaveWhenSignedIn } from './use-leave-when-signed-in';

export function SignInScreen() {
  const { t } = useTranslation();
  const [isEmailSent, setIsEmailSent] = useState(hasPendingEmail);
  useLeaveWhenSignedIn();
  useEffect(() => discardAbandonedIntent, []);

  return (
    <Screen isModal>
      <NavigationBar isModal title={t('signIn.title')} />
      {isEmailSent ? (
        <FormScrollView key="inbox">
          <InboxStep onChangeAddress={() => setIsEmailSent(false)} />
        </FormScrollView>
      ) : (
        <FormScrollView key="address">
          <SignInHeader />
          <EmailForm onSent={() => setIsEmailSent(true)} />
          <GoogleSignIn />
          <TermsNotice />
        </FormScrollView>
      )}
    </Screen>
  );
}
