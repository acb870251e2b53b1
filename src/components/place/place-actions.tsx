import Navigation from 'lucide-react-native/icons/navigation';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { openVisitForm } from '@/components/visit/open-visit-form';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useIsSignedIn } from '@/hooks/use-travel';
import { buildMapsAppUrl, buildWebDirectionsUrl } from '@/lib/directions';
import type { CatalogPlace } from '@/lib/types';

import { SaveButton } from './save-button';

export function PlaceActions({ place }: { place: CatalogPlace }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();

  function openDirections() {
    const mapsAppUrl = buildMapsAppUrl(Platform.OS, place, formatText(place.title));
    void Linking.openURL(mapsAppUrl).catch(() => Linking.openURL(buildWebDirectionsUrl(place)));
  }

  function handleLogVisit() {
    if (isSignedIn) openVisitForm({ placeId: place.id });
    else openSignIn({ kind: 'logVisit', placeId: place.id });
  }

  return (
    <BottomBar>
      <SaveButton place={place} variant="secondary" />
      <IconButton icon={Navigation} variant="secondary" label={t('place.directions')} onPress={openDirections} />
      <Button isWide icon={Stamp} label={t('place.logVisit')} onPress={handleLogVisit} />
    </BottomBar>
  );
}
