import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';

/** Explains what the location is for before the system asks for it. */
export function LocationIntro({
  onUseLocation,
  onChoosePoint,
}: {
  onUseLocation: () => void;
  onChoosePoint: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        scene={{ kind: 'tower', backdrop: 'hills', hue: 18 }}
        title={t('nearby.introTitle')}
        message={t('nearby.introMessage')}
      >
        <Button icon={LocateFixed} label={t('nearby.useLocation')} onPress={onUseLocation} />
        <Button variant="plain" label={t('nearby.choosePoint')} onPress={onChoosePoint} />
      </EmptyState>
    </ScreenScrollView>
  );
}
