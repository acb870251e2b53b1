import { COVERS, getDrawing } from '@/lib/artwork/catalog';
import { compileDrawing, getShadedSide } from '@/lib/artwork/drawing';
import { generate } from '@/lib/artwork/geometry/transforms';
import type { ColorScheme, Graphic, GraphicPath } from '@/lib/artwork/graphic';
import { createRandom, type Random } from '@/lib/artwork/random';
import { BACKDROP_PAINTERS } from '@/lib/artwork/scene/backdrops';
import { FOREGROUND_PAINTERS } from '@/lib/artwork/scene/foregrounds';
import { fillShape, paintDrawing } from '@/lib/artwork/scene/paint';
import { createPalette, type Palette } from '@/lib/artwork/scene/palette';
import { createSetting } from '@/lib/artwork/scene/setting';
import { paintSky } from '@/lib/artwork/scene/sky';
import { drawTree, type TreeSpecies } from '@/lib/artwork/scene/trees';
import type { Backdrop, PlaceKind } from '@/lib/types';

/** The area that every frame shows. Scenery overflows it to fill wider and taller frames. */
const SAFE_AREA = '-56 -110 112 134';

export interface SceneOptions {
  place: { id: string; kind: PlaceKind; backdrop: Backdrop };
  hue: number;
}

function paintTrees(species: TreeSpecies, clearance: number, palette: Palette, random: Random): GraphicPath[] {
  const trees = [-1, 1].flatMap((side) =>
    generate(2, (index) => {
      const x = side * (clearance + random(7, 13) + index * random(40, 52));
      const height = random(26, 34) + index * 7;
      return [
        ...drawTree(species, x, 0, height),
        ...drawTree(species, x + side * height * 0.42, 0.5, height * random(0.58, 0.76)),
        ...drawTree('shrub', x + side * random(20, 26), 0, random(4, 6)),
      ];
    }),
  );
  return [fillShape(trees, palette.roles.foliage), fillShape(getShadedSide(trees), palette.silhouette, 0.55)];
}

export function createScene({ place, hue }: SceneOptions, scheme: ColorScheme): Graphic {
  const random = createRandom(`scene:${place.id}`);
  const cover = COVERS.get(place.id);
  const drawing = getDrawing(place);
  const backdrop = place.backdrop in BACKDROP_PAINTERS ? place.backdrop : 'hills';
  const setting = cover?.setting ?? createSetting(drawing, backdrop, random);
  const palette = createPalette({ ...setting, hue, scheme, material: drawing.material });
  const monument = compileDrawing(drawing.draw);
  // Mirroring the whole scene moves the sun to the right and keeps the shadows consistent with it.
  const isMirrored = !cover && random(0, 1) < 0.5;

  return {
    viewBox: SAFE_AREA,
    transform: `scale(${isMirrored ? -1 : 1} 1)`,
    paths: [
      ...paintSky(setting.sun, scheme, palette, createRandom(`sky:${place.id}`)),
      ...BACKDROP_PAINTERS[setting.backdrop](palette, random),
      ...FOREGROUND_PAINTERS[setting.foreground](monument, palette, random),
      ...(setting.drawScenery ? paintDrawing(compileDrawing(setting.drawScenery), palette) : []),
      ...(setting.trees ? paintTrees(setting.trees, monument.bounds.right, palette, random) : []),
      ...paintDrawing(monument, palette),
    ],
    texts: [],
  };
}
