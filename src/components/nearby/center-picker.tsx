import { XStack, YStack } from '@tamagui/stacks';
import Hand from 'lucide-react-native/icons/hand';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceMatches } from '@/components/place/place-matches';
import { LOCATION_FAILURE_KEYS } from '@/components/map/location-failure';
import { Button } from '@/components/ui/button';
import { Hint } from '@/components/ui/hint';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenScrollView } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeading } from '@/components/ui/section-heading';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { createPlaceCenter, createPointCenter, type SearchCenter } from '@/lib/nearby-search';
import type { LocationFailure } from '@/services/location';

import { PointMap } from './point-map';

interface CenterPickerProps {
  /** The point or place that the user chose last. */
  chosenCenter: SearchCenter | null;
  /** Why the device's position cannot be the center. */
  failure?: LocationFailure;
  onPick: (center: SearchCenter) => void;
  onUseLocation: () => void;
  /** Absent when there is nothing to go back to. */
  onCancel?: () => void;
}

export function CenterPicker({ chosenCenter, failure, onPick, onUseLocation, onCancel }: CenterPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const locationLabel = t(failure === 'blocked' ? 'nearby.allowInSettings' : 'nearby.useLocation');
  useHardwareBack(onCancel);

  return (
    <>
      <YStack px="$cardMargin" pb="$cardGap" gap={8}>
        <XStack items="center">
          <SectionHeading flex={1} pt={0} maxFontSizeMultiplier={1.4}>
            {t('nearby.choosePoint')}
          </SectionHeading>
          {onCancel && <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />}
        </XStack>
        <SearchField label={t('nearby.searchPlace')} value={searchText} onChange={setSearchText} />
      </YStack>
      {query === '' ? (
        <ScreenScrollView>
          {failure ? (
            <Hint icon={LocateOff} text={t(LOCATION_FAILURE_KEYS[failure])} />
          ) : (
            <Hint icon={Hand} text={t('nearby.pickerHint')} />
          )}
          <PointMap
            initialPoint={chosenCenter}
            secondaryAction={
              <IconButton
                icon={failure === 'blocked' ? Settings : LocateFixed}
                variant="secondary"
                label={locationLabel}
                onPress={onUseLocation}
              />
            }
            onPick={(point) => onPick(createPointCenter(point))}
          />
        </ScreenScrollView>
      ) : (
        <PlaceMatches
          query={query}
          onPick={(place) => onPick(createPlaceCenter(place))}
          onClear={() => setSearchText('')}
        />
      )}
    </>
  );
}
