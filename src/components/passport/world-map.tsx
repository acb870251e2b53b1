import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useArtworkScheme } from '@/components/artwork/use-artwork-scheme';
import { useCatalog } from '@/hooks/use-catalog';
import { useColors } from '@/hooks/use-colors';
import { getStampColors } from '@/lib/artwork/stamp/ink';
import { LAND_OUTLINE } from '@/lib/passport/land-outline.generated';
import { buildMarkerLayers, MARKER_DIAMETER } from '@/lib/passport/map-markers';
import { WORLD_VIEWPORT } from '@/lib/passport/map-projection';
import type { VisitedPlaceIds } from '@/lib/progress';

/** The world's land, with a dot for each visited place in the ink of its stamp. Decorative. */
export function WorldMap({ visited }: { visited: VisitedPlaceIds }) {
  const colors = useColors();
  const scheme = useArtworkScheme();
  const layers = buildMarkerLayers(useCatalog(), visited);
  const { x, y, width, height } = WORLD_VIEWPORT;

  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <Path d={LAND_OUTLINE} fill={colors.divider} />
        {layers.map(({ hue, pathData }) => (
          <G key={hue} fill="none" strokeLinecap="round">
            <Path d={pathData} stroke={colors.surface} strokeWidth={MARKER_DIAMETER + 8} />
            <Path d={pathData} stroke={getStampColors(hue, scheme).ink} strokeWidth={MARKER_DIAMETER} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
