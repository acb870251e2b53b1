import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { StatusBanner } from '@/components/status/status-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Segments } from '@/components/ui/segments';
import { useFormatters } from '@/hooks/use-formatters';
import { NEARBY_RADII_KM } from '@/lib/distance';
import type { SearchCenter } from '@/lib/nearby-search';

import { CenterCard } from './center-card';
import { CenterPicker } from './center-picker';
import { LocationIntro } from './location-intro';
import { NearbyList, NearbyListSkeleton } from './nearby-list';
import { requestDeviceLocation, useDeviceLocation } from './use-device-location';

const DEFAULT_RADIUS_KM = 25;

function NearbySearch() {
  const { formatDistance } = useFormatters();
  const [chosenCenter, setChosenCenter] = useState<SearchCenter | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [radiusKm, setRadiusKm] = useState<number>(DEFAULT_RADIUS_KM);
  const location = useDeviceLocation(chosenCenter === null);

  const status = location?.status;
  const failure = status === 'located' || status === 'undetermined' ? undefined : status;
  const deviceCenter: SearchCenter | null = location?.status === 'located' ? { kind: 'device', ...location.fix } : null;
  const center = chosenCenter ?? deviceCenter;
  const isPickRequired = center === null && failure !== undefined;

  function chooseCenter(nextCenter: SearchCenter | null) {
    setChosenCenter(nextCenter);
    setIsPicking(false);
  }

  function chooseDeviceCenter() {
    chooseCenter(null);
    void requestDeviceLocation();
  }

  if (isPicking || isPickRequired) {
    return (
      <CenterPicker
        chosenCenter={chosenCenter}
        failure={failure}
        onPick={chooseCenter}
        onUseLocation={chooseDeviceCenter}
        onCancel={isPickRequired ? undefined : () => setIsPicking(false)}
      />
    );
  }
  if (center === null && status === 'undetermined') {
    return <LocationIntro onUseLocation={chooseDeviceCenter} onChoosePoint={() => setIsPicking(true)} />;
  }

  const radiusOptions = NEARBY_RADII_KM.map((value) => ({ value, label: formatDistance(value) }));
  return (
    <>
      <YStack px="$cardMargin" pb={6} gap={6}>
        <CenterCard center={center} onPress={() => setIsPicking(true)} />
        <Segments<number> options={radiusOptions} value={radiusKm} onChange={setRadiusKm} />
      </YStack>
      {center ? <NearbyList center={center} radiusKm={radiusKm} /> : <NearbyListSkeleton />}
    </>
  );
}

export function NearbyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.nearby')} />
      <StatusBanner />
      <CatalogGate>
        <NearbySearch />
      </CatalogGate>
    </Screen>
  );
}
