import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row-group';
import { getLocationPermission, requestLocationPermission } from '@/services/location';
import { showToast } from '@/store/use-toast';

const PERMISSION_KEYS = {
  granted: 'settings.locationGranted',
  undetermined: 'settings.locationUndetermined',
  denied: 'settings.locationDenied',
  blocked: 'settings.locationDenied',
} as const;

export function LocationRow() {
  const { t } = useTranslation();
  // The query runs again when the app returns from the system settings.
  const { data: permission, refetch } = useQuery({ queryKey: ['locationPermission'], queryFn: getLocationPermission });

  async function changePermission() {
    if (permission === 'undetermined' || permission === 'denied') {
      await requestLocationPermission();
      await refetch();
    } else {
      await openSettings().catch(() => showToast(t('settings.systemSettingsFailed')));
    }
  }

  return (
    <Row
      icon={MapPin}
      title={t('settings.location')}
      value={permission && t(PERMISSION_KEYS[permission])}
      onPress={changePermission}
    />
  );
}
