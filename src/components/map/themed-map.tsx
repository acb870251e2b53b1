import { useIsDark } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import type { MapViewProps } from '@/services/map-view';

/** The entry point's map view in the app's current theme. */
export function ThemedMap(props: Omit<MapViewProps, 'theme'>) {
  const { MapView } = useServices();
  return <MapView theme={useIsDark() ? 'dark' : 'light'} {...props} />;
}
