import { COVERS, getDrawing } from '@/lib/artwork/catalog';
import { compileDrawing } from '@/lib/artwork/drawing';
import type { ColorScheme, Graphic } from '@/lib/artwork/graphic';
import { createRandom } from '@/lib/artwork/random';
import { BACKDROP_PAINTERS } from '@/lib/artwork/scene/backdrops';
import { FOREGROUND_PAINTERS } from '@/lib/artwork/scene/foregrounds';
import { paintDrawing } from '@/lib/artwork/scene/paint';
import { createPalette } from '@/lib/artwork/scene/palette';
import { createSetting } from '@/lib/artwork/scene/setting';
import { paintSky } from '@/lib/artwork/scene/sky';
import { paintTrees } from '@/lib/artwork/scene/trees';
import type { Backdrop, PlaceKind } from '@/lib/types';

/** The area that every frame shows. Scenery overflows it to fill wider and taller frames. */
const SAFE_AREA = '-56 -110 112 134';

export interface SceneOptions {
  place: { id: string; kind: PlaceKind; backdrop: Backdrop };
  hue: number;
}

export function createScene({ place, hue }: SceneOptions, scheme: ColorScheme): Graphic {
  const random = createRandom(`scene:${place.id}`);
  const cover = COVERS.get(place.id);
  const drawing = getDrawing(place);
  const backdrop = place.backdrop in BACKDROP_PAINTERS ? place.backdrop : 'hills';
  const setting = cover?.setting ?? createSetting(drawing, backdrop, random);
  const palette = createPalette({ ...setting, hue, scheme, material: drawing.material });
  const monument = compileDrawing(drawing.draw);

  return {
    viewBox: SAFE_AREA,
    transform: `scale(${setting.isMirrored ? -1 : 1} 1)`,
    paths: [
      ...paintSky(setting.sun, scheme, palette, random),
      ...BACKDROP_PAINTERS[setting.backdrop](palette, random),
      ...FOREGROUND_PAINTERS[setting.foreground](monument, palette, random),
      ...(setting.drawScenery ? paintDrawing(compileDrawing(setting.drawScenery), palette) : []),
      ...(setting.trees ? paintTrees(setting.trees, monument.bounds, palette, random) : []),
      ...paintDrawing(monument, palette),
    ],
    texts: [],
  };
}
