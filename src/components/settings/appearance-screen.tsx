import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { usePreferences, type Appearance } from '@/store/use-preferences';

import { OptionPage } from './option-page';

function setAppearance(appearance: Appearance): void {
  usePreferences.setState({ appearance });
}

export function AppearanceScreen() {
  const { t } = useTranslation();
  const appearance = usePreferences((state) => state.appearance);
  return (
    <OptionPage<Appearance>
      title={t('settings.appearance')}
      options={[
        { value: 'system', label: t('settings.system'), icon: Smartphone },
        { value: 'light', label: t('settings.light'), icon: Sun },
        { value: 'dark', label: t('settings.dark'), icon: Moon },
      ]}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
