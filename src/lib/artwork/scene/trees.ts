import { getShadedSide } from '@/lib/artwork/drawing';
import { path } from '@/lib/artwork/geometry/path';
import { toPathData, type Bounds, type Shape } from '@/lib/artwork/geometry/shape';
import { generate, move } from '@/lib/artwork/geometry/transforms';
import type { GraphicPath } from '@/lib/artwork/graphic';
import { createRandom, type Random } from '@/lib/artwork/random';
import type { Palette } from '@/lib/artwork/scene/palette';

const OUTLINE_HEIGHT = 30;

const TREE_OUTLINES = {
  broadleaf:
    'M-1 0L-.7 7C-8 4 -14 11 -9.5 16C-12 21 -8 25 -5.5 24.6C-4 31 4 32 6 25C11 25 12 19 9.6 16.6C14 11 8 4.6 .7 7L1 0Z',
  cypress: 'M-.5 0V2C-5.5 4 -3 20 0 30C3 20 5.5 4 .5 2V0Z',
  fir: 'M-.7 0V3.6L-8 3L-3.6 10.6L-6.4 10L-2.4 17.4L-4.6 17L-1.4 23L-2.6 22.8L0 30L2.6 22.8L1.4 23L4.6 17L2.4 17.4L6.4 10L3.6 10.6L8 3L.7 3.6V0Z',
  pine: 'M-.8 0L-.4 15L-5 21H-3.8L.2 16.6L3.6 21H4.8L.9 15L1 0ZM-13 21Q-15 25 -9 26Q-7 30 -2 29Q3 31.4 7 27.6Q12 28 13 24.6Q16 21 11 20.6Q0 19.6 -13 21Z',
  palm:
    'M-1 0Q-1 13 1.5 24H2.5Q.4 13 .8 0ZM2 24Q-5 29 -10 21Q-4 24.6 2 23.4ZM2 24Q9 29 13.6 20.6Q8 24.6 2 23.4Z' +
    'M2 23.4Q0 31 -7 29Q-2 27.6 1.2 23.4ZM2 23.4Q4 31 11 28.6Q6 27.6 2.8 23.4ZM2 24.4Q-6 24 -6 15.6Q-3 21 2 23Z' +
    'M2 24.4Q9.6 23.6 9 15.4Q6.6 21 2 23ZM1.6 24Q0 28 2.6 31.6Q3.6 28 2.4 24Z',
  shrub: 'M-30 0C-34 12 -22 19 -16 15C-14 32 8 34 11 19C20 24 28 16 26 9Q34 7 32 0Z',
};

export type TreeSpecies = keyof typeof TREE_OUTLINES;

const treeShapes = new Map<TreeSpecies, Shape>();

export function drawTree(species: TreeSpecies, x: number, y: number, height: number): Shape {
  const shape = treeShapes.get(species) ?? path(TREE_OUTLINES[species]);
  treeShapes.set(species, shape);
  const scale = height / OUTLINE_HEIGHT;
  return move(shape, x, y, x > 0 ? -scale : scale);
}

/** A grove starts at x = 0 and extends to the left for `side` -1, or to the right for `side` 1. */
function drawGrove(species: TreeSpecies, side: number, random: Random): Shape {
  return generate(2, (index) => {
    const x = side * (random(7, 13) + index * random(40, 52));
    const height = random(26, 34) + index * 7;
    return [
      ...drawTree(species, x, 0, height),
      ...drawTree(species, x + side * height * 0.42, 0.5, height * random(0.58, 0.76)),
      ...drawTree('shrub', x + side * random(20, 26), 0, random(4, 6)),
    ];
  });
}

const groves = new Map<string, { trees: string; shadedSides: string }>();

function getGrove(species: TreeSpecies, side: number) {
  const key = `${species}:${side}`;
  const cached = groves.get(key);
  if (cached) return cached;

  const shape = drawGrove(species, side, createRandom(key));
  const grove = { trees: toPathData(shape), shadedSides: toPathData(getShadedSide(shape)) };
  groves.set(key, grove);
  return grove;
}

/** Paints one grove on each side of the monument's `bounds`. */
export function paintTrees(species: TreeSpecies, bounds: Bounds, palette: Palette, random: Random): GraphicPath[] {
  return [-1, 1].flatMap((side) => {
    const { trees, shadedSides } = getGrove(species, side);
    const x = side < 0 ? bounds.left : bounds.right;
    const transform = `translate(${x.toFixed(1)} 0) scale(${random(0.85, 1.15).toFixed(2)})`;
    return [
      { d: trees, fill: palette.roles.foliage, transform },
      { d: shadedSides, fill: palette.silhouette, fillOpacity: 0.55, transform },
    ];
  });
}
