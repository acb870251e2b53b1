import { StyleSheet } from 'react-native';

import { GraphicView } from '@/components/artwork/graphic-view';
import { useArtworkScheme } from '@/components/artwork/use-artwork-scheme';
import { createScene, type SceneOptions } from '@/lib/artwork/scene/scene';

/** The scene of a place. Absolutely fills its parent. */
export function Illustration({ place: { id, kind, backdrop }, hue }: SceneOptions) {
  const scheme = useArtworkScheme();
  const scene = createScene({ place: { id, kind, backdrop }, hue }, scheme);
  return <GraphicView graphic={scene} style={StyleSheet.absoluteFill} />;
}
