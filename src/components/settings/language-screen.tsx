import { useLocales } from 'expo-localization';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/hint';
import { useIsSignedIn } from '@/hooks/use-travel';
import { resolveLanguage } from '@/i18n/i18n';
import type { Language } from '@/lib/types';
import { updateProfile } from '@/services/profile';
import { usePreferences } from '@/store/use-preferences';

import { OptionPage } from './option-page';

/** Each name is in its own language, so that a user can find theirs from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', uk: 'Українська' };

function setLanguagePreference(language: Language | null): void {
  usePreferences.setState({ language });
}

export function LanguageScreen() {
  const { t } = useTranslation();
  const preference = usePreferences((state) => state.language);
  const deviceLanguageCode = useLocales()[0]?.languageCode;
  const isSignedIn = useIsSignedIn();

  function changeLanguage(language: Language | null) {
    setLanguagePreference(language);
    // The app never reads the account's copy, so a failure here is not shown.
    if (isSignedIn) updateProfile({ language: resolveLanguage(language, deviceLanguageCode) }).catch(() => undefined);
  }

  return (
    <OptionPage<Language | null>
      title={t('settings.language')}
      options={[
        { value: null, label: t('settings.system') },
        { value: 'en', label: LANGUAGE_NAMES.en },
        { value: 'uk', label: LANGUAGE_NAMES.uk },
      ]}
      value={preference}
      onChange={changeLanguage}
    >
      <Hint icon={Info} text={t('settings.languageHint')} />
    </OptionPage>
  );
}
