import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { PinStatus } from '@/lib/map-places';
import { MIN_TOUCH_SIZE, type ColorName } from '@/tamagui.config';

const PIN_SIZE = 30;
const SELECTED_PIN_SIZE = 40;
const HALO_WIDTH = 9;
/** Appended to a hex color as its alpha channel. */
const HALO_ALPHA = '3D';

/** `scale` is the glyph's size as a fraction of the pin's. */
const PIN_STYLES = {
  visited: { color: 'visited', Glyph: Check, scale: 0.5, isFilled: false },
  saved: { color: 'accent', Glyph: Heart, scale: 0.42, isFilled: true },
  notVisited: { color: 'muted', Glyph: Circle, scale: 0.24, isFilled: true },
  locked: { color: 'muted', Glyph: Lock, scale: 0.44, isFilled: false },
} as const;

function createCircleStyle(size: number, backgroundColor: string) {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

interface MarkerDiscProps {
  size: number;
  color: ColorName;
  hasHalo?: boolean;
  children?: ReactNode;
}

function MarkerDisc({ size, color, hasHalo, children }: MarkerDiscProps) {
  const colors = useColors();
  const frameStyle = hasHalo
    ? createCircleStyle(size + 2 * HALO_WIDTH, colors[color] + HALO_ALPHA)
    : createCircleStyle(Math.max(MIN_TOUCH_SIZE, size + 8), 'transparent');
  return (
    // Android sizes a marker's bitmap by its first native child, so the frame must not be flattened.
    <View collapsable={false} aria-hidden style={[frameStyle, { pointerEvents: 'none' }]}>
      <View
        style={[
          createCircleStyle(size, colors[color]),
          { borderWidth: 2, borderColor: colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)' },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

function PinGlyph({ status, pinSize }: { status: PinStatus; pinSize: number }) {
  const { onAccent } = useColors();
  const { Glyph, scale, isFilled } = PIN_STYLES[status];
  return <Glyph size={pinSize * scale} color={onAccent} fill={isFilled ? onAccent : 'none'} strokeWidth={3} />;
}

export function PlacePin({ status, isSelected }: { status: PinStatus; isSelected: boolean }) {
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  return (
    <MarkerDisc size={size} color={PIN_STYLES[status].color} hasHalo={isSelected}>
      <PinGlyph status={status} pinSize={size} />
    </MarkerDisc>
  );
}

export function ClusterPin({ placeCount }: { placeCount: number }) {
  return (
    <MarkerDisc size={32 + 3 * String(placeCount).length} color="text">
      <Text variant="metaStrong" color="$background" maxFontSizeMultiplier={1}>
        {placeCount}
      </Text>
    </MarkerDisc>
  );
}

export function DevicePin() {
  return <MarkerDisc size={18} color="reconstructed" hasHalo />;
}

/** A small flat pin for a legend. */
export function PinSwatch({ status }: { status: PinStatus }) {
  const colors = useColors();
  return (
    <View aria-hidden style={createCircleStyle(20, colors[PIN_STYLES[status].color])}>
      <PinGlyph status={status} pinSize={24} />
    </View>
  );
}
