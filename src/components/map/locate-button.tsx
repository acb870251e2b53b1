import { useMutation } from '@tanstack/react-query';
import Locate from 'lucide-react-native/icons/locate';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/icon-button';
import { useColors } from '@/hooks/use-colors';
import type { Coordinates } from '@/lib/types';
import { ensureLocationPermission, estimateDeviceLocation, type LocationResult } from '@/services/location';
import { showToast } from '@/store/use-toast';

import { LOCATION_FAILURE_KEYS } from './location-failure';

export function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }) {
  const { t } = useTranslation();
  const colors = useColors();

  function handleResult(result: LocationResult) {
    if (result.status === 'located') return onLocate(result.fix);
    const settingsAction = { label: t('common.settings'), onPress: () => void Linking.openSettings() };
    showToast(t(LOCATION_FAILURE_KEYS[result.status]), result.status === 'blocked' ? settingsAction : undefined);
  }

  const { mutate: locate, isPending } = useMutation({
    mutationFn: () => ensureLocationPermission().then(estimateDeviceLocation),
    onSuccess: handleResult,
  });

  return (
    <RoundButton variant="floating" label={t('map.locate')} onPress={() => isPending || locate()}>
      {isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : <Icon icon={Locate} />}
    </RoundButton>
  );
}
