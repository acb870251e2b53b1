import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ClusteredMap } from '@/components/map/clustered-map';
import { useMapCamera } from '@/components/map/use-map-camera';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useCatalog } from '@/hooks/use-catalog';
import { useColors } from '@/hooks/use-colors';
import { fitCamera, REGION_ZOOM } from '@/lib/map-camera';
import type { Coordinates } from '@/lib/types';

const MIN_MAP_HEIGHT = 190;
const PIN_HEIGHT = 46;

/** Its tip marks the middle of its parent. */
function CenterPin() {
  const { accent, surface } = useColors();
  return (
    <View style={StyleSheet.absoluteFill} items="center" justify="center" pb={PIN_HEIGHT} pointerEvents="none">
      <Svg width={36} height={PIN_HEIGHT} aria-hidden>
        <Path
          d="M18 45C13 36 2 29 2 18a16 16 0 0 1 32 0c0 11-11 18-16 27Z"
          fill={accent}
          stroke={surface}
          strokeWidth={2}
        />
        <Circle cx={18} cy={18} r={5.5} fill={surface} />
      </Svg>
    </View>
  );
}

interface PointMapProps {
  /** A center that the user chose earlier. Never the device's position: the picked point is sent to the server. */
  initialPoint: Coordinates | null;
  /** A round button beside the one that confirms. */
  secondaryAction: ReactNode;
  onPick: (point: Coordinates) => void;
}

/** A map that moves under a fixed pin, and the button that confirms the pin's position. */
export function PointMap({ initialPoint, secondaryAction, onPick }: PointMapProps) {
  const { t } = useTranslation();
  const { activePlaces } = useCatalog();
  const { width } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState({ width, height: MIN_MAP_HEIGHT });
  const control = useMapCamera(() =>
    initialPoint ? { ...initialPoint, zoom: REGION_ZOOM } : fitCamera(activePlaces, frameSize),
  );
  const movePin = (point: Coordinates) => control.moveCamera({ ...point, zoom: control.camera.zoom });

  return (
    <>
      <Card grow={1} minH={MIN_MAP_HEIGHT} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
        <ClusteredMap
          control={control}
          frameSize={frameSize}
          places={activePlaces}
          onPlacePress={movePin}
          onPress={movePin}
        />
        <CenterPin />
      </Card>
      <XStack items="center" gap={8}>
        {secondaryAction}
        <Button isWide label={t('nearby.searchHere')} onPress={() => void control.readCamera().then(onPick)} />
      </XStack>
    </>
  );
}
