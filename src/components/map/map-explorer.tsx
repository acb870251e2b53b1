import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBanner } from '@/components/status/status-banner';
import { IconButton } from '@/components/ui/icon-button';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLocation } from '@/store/use-location';

import { ClusteredMap } from './clustered-map';
import { InlineSheet } from './inline-sheet';
import { LocateButton } from './locate-button';
import { MapList } from './map-list';
import { MAP_TOOLBAR_HEIGHT, MapToolbar } from './map-toolbar';
import { NoMatch } from './no-match';
import { PlacePreview } from './place-preview';
import { useMapExplorer, type MapTarget } from './use-map-explorer';

/** The round controls are hidden when a tall sheet leaves less than this below the toolbar. */
const CONTROLS_HEIGHT = 108;

/** The full-screen map with its controls, place sheet and list. */
export function MapExplorer({ target, hasBackButton }: { target: MapTarget; hasBackButton: boolean }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const fix = useLocation((state) => state.fix);
  const [isListShown, setIsListShown] = useState(false);
  const [isSatellite, setIsSatellite] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);

  const topPadding = top + MAP_TOOLBAR_HEIGHT;
  const explorer = useMapExplorer(target, { width, height: height - topPadding - bottomInset });
  const { filter, places, selectedPlace, changeFilter, clearSelection } = explorer;
  const padding = { top: topPadding, bottom: selectedPlace ? Math.max(sheetHeight, bottomInset) : bottomInset };
  const frameHeight = height - padding.top - padding.bottom;

  // The sheet's height moves the map's center, which the selected pin has to follow.
  function handleSheetHeight(nextHeight: number) {
    setSheetHeight(nextHeight);
    if (selectedPlace) explorer.centerPlace(selectedPlace);
  }

  return (
    <View flex={1} bg="$background" overflow="hidden">
      {isFocused && isSatellite && !isListShown && <StatusBar style="light" />}
      {!isListShown && (
        <ClusteredMap
          control={explorer.control}
          frameSize={{ width, height: frameHeight }}
          padding={padding}
          places={places}
          selectedPlace={selectedPlace}
          devicePosition={fix}
          isSatellite={isSatellite}
          onPlacePress={explorer.selectPlace}
          onPress={clearSelection}
        />
      )}
      <YStack style={StyleSheet.absoluteFill} pt={top} pointerEvents="box-none">
        <MapToolbar
          hasBackButton={hasBackButton}
          filter={filter}
          placeCount={places.length}
          isListShown={isListShown}
          onFilterChange={changeFilter}
          onToggleList={() => setIsListShown(!isListShown)}
        />
        <StatusBanner />
        {filter.status && places.length === 0 ? (
          <NoMatch
            status={filter.status}
            isOverMap={!isListShown}
            onClear={() => changeFilter({ status: undefined })}
          />
        ) : (
          isListShown && <MapList places={places} filter={filter} />
        )}
      </YStack>
      {!isListShown && (
        <YStack position="absolute" l={0} r={0} b={selectedPlace ? 0 : bottomInset} pointerEvents="box-none">
          <YStack self="flex-end" m="$cardMargin" gap={8} display={frameHeight < CONTROLS_HEIGHT ? 'none' : 'flex'}>
            <IconButton
              icon={Layers}
              variant="floating"
              color={isSatellite ? 'accent' : 'text'}
              label={t(isSatellite ? 'map.showStandard' : 'map.showSatellite')}
              onPress={() => setIsSatellite(!isSatellite)}
            />
            <LocateButton onLocate={explorer.showPosition} />
          </YStack>
          {selectedPlace && (
            <InlineSheet onHeightChange={handleSheetHeight} onClose={clearSelection}>
              <PlacePreview
                place={selectedPlace}
                collectionId={explorer.storyCollectionId}
                shownPlaces={places}
                onStep={explorer.stepToPlace}
                onClose={clearSelection}
              />
            </InlineSheet>
          )}
        </YStack>
      )}
    </View>
  );
}
