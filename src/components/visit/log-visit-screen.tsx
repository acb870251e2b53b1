import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, NavigationBar } from '@/components/ui/navigation-bar';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { getPlaceHue } from '@/lib/catalog-index';
import type { CatalogPlace } from '@/lib/types';
import { getToday } from '@/lib/visit-date';
import { createVisitForm, type VisitFormTarget } from '@/lib/visit-form';
import { getFormKey, readStoredForm } from '@/store/stored-visit-forms';
import { useAccount, type Account } from '@/store/use-account';

import { VisitEditor } from './visit-editor';

interface LogVisitScreenProps {
  place: CatalogPlace;
  target: VisitFormTarget;
}

/** Reads the form once, so that a later change to its visit cannot replace what the user has typed. */
function FormLoader({ account, place, target }: LogVisitScreenProps & { account: Account }) {
  const { t } = useTranslation();
  const [form] = useState(
    () => readStoredForm(account.userId, target) ?? createVisitForm(target, account.travel.getState(), getToday()),
  );
  if (form) return <VisitEditor account={account} place={place} openedForm={form} />;

  return (
    <ScreenScrollView>
      <EmptyState
        scene={{ kind: 'road', backdrop: 'desert', hue: 38 }}
        title={t('visit.missingTitle')}
        message={t('visit.missingMessage')}
      >
        <Button label={t('common.back')} onPress={navigateBack} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function LogVisitScreen({ place, target }: LogVisitScreenProps) {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  const openSignIn = useOpenSignIn();
  const scene = { kind: place.kind, backdrop: place.backdrop, hue: getPlaceHue(useCatalog(), place) };

  return (
    <Screen isModal>
      <NavigationBar isModal title={t(target.visitId ? 'visit.editTitle' : 'place.logVisit')} />
      {account ? (
        <FormLoader key={account.userId + getFormKey(target)} account={account} place={place} target={target} />
      ) : (
        <ScreenScrollView>
          <EmptyState scene={scene} title={t('visit.guestTitle')} message={t('visit.guestMessage')}>
            <Button label={t('common.signIn')} onPress={openSignIn} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
