import { mixColors } from '@/lib/artwork/color';
import type { CompiledDrawing, Foreground } from '@/lib/artwork/drawing';
import { path, symmetricPath } from '@/lib/artwork/geometry/path';
import { polygon, rect, trapezoid } from '@/lib/artwork/geometry/primitives';
import { toPathData } from '@/lib/artwork/geometry/shape';
import { generate, mirror, move } from '@/lib/artwork/geometry/transforms';
import type { GraphicPath } from '@/lib/artwork/graphic';
import { memoizeVariants, type Random } from '@/lib/artwork/random';
import { fillGradient, fillShape, SCENE_BOTTOM, SCENE_EXTENT } from '@/lib/artwork/scene/paint';
import type { Palette } from '@/lib/artwork/scene/palette';
import { drawTree } from '@/lib/artwork/scene/trees';

type ForegroundPainter = (drawing: CompiledDrawing, palette: Palette, random: Random) => GraphicPath[];

const HORIZON = 5;
const SCENE_WIDTH = SCENE_EXTENT * 2;
const GRASS_OUTLINE = 'M-1.6 0L-3.4 3.6L-.8 1.2L-.4 5.4L.7 1.2L3 4.2L1.6 0Z';

function paintGround({ bounds }: CompiledDrawing, palette: Palette): GraphicPath[] {
  const { left, right } = bounds;
  const colors = [mixColors(palette.ground, palette.trail, 0.45), palette.ground];
  return [
    fillGradient(toPathData(rect(0, SCENE_BOTTOM, SCENE_WIDTH, HORIZON - SCENE_BOTTOM)), HORIZON, -12, colors),
    fillShape(polygon(left + 2, 0.4, right, 1.5, right + 24, -4.5, left + 22, -4.5), palette.roles.shade, 0.18),
  ];
}

const pickBanks = memoizeVariants((random) => {
  const bank = path('M0 0C30 4 50 17 90 17Q150 12 240 18V0Z');
  const banks = [...move(bank, random(8, 24), SCENE_BOTTOM), ...move(bank, random(-20, -4), SCENE_BOTTOM, -1, 0.85)];
  const tuft = path(GRASS_OUTLINE);
  const grass = generate(8, (index) =>
    move(tuft, (index % 2 ? 1 : -1) * (random(26, 38) + index * 9), random(-13, -7), random(0.45, 0.7)),
  );
  const shrubs = [-1, 1].flatMap((side) =>
    generate(3, (index) =>
      drawTree('shrub', side * (random(76, 88) + index * 26), SCENE_BOTTOM, random(9, 13) + index * 3),
    ),
  );
  return { banks: toPathData([...banks, ...grass]), shrubs: toPathData(shrubs) };
});

const pickRipples = memoizeVariants((random) => {
  const ripple = polygon(-1, 0, -0.4, 1, 0.4, 1, 1, 0, 0.4, -1, -0.4, -1);
  return toPathData(
    generate(30, (index) => {
      const depth = random(2, 24);
      return move(ripple, index * 9 - random(125, 145), -depth, random(4, 9) + depth * 0.3, 0.16 + depth * 0.012);
    }),
  );
});

const pickTrail = memoizeVariants((random) => {
  const trail = path('M-4 0C-6 -5 10 -6 4 -11C-2 -15 -18 -17 -22 -26H10C8 -19 22 -15 17 -9C13 -4 3 -4 4 0Z');
  return toPathData(move(trail, 0, 0, random(0.9, 1.3), 1));
});

/** Opaque colours premixed with the water avoid the offscreen layer that group opacity needs. */
function paintReflection({ paths }: CompiledDrawing, palette: Palette, random: Random): GraphicPath[] {
  const waterColor = mixColors(...palette.water, 0.6);
  return [
    fillGradient(toPathData(rect(0, SCENE_BOTTOM, SCENE_WIDTH, -SCENE_BOTTOM)), 0, SCENE_BOTTOM, palette.water),
    ...paths
      .filter(({ role }) => role !== 'line' && role !== 'shade')
      .map(({ role, data }) => ({
        d: data,
        fill: mixColors(palette.roles[role], waterColor, 0.58),
        transform: 'scale(1 -0.42)',
      })),
    { d: pickRipples(random), fill: mixColors(palette.water[0], palette.cloud, 0.7), fillOpacity: 0.65 },
  ];
}

const paintField: ForegroundPainter = (drawing, palette, random) => {
  const { banks, shrubs } = pickBanks(random);
  return [
    ...paintGround(drawing, palette),
    { d: banks, fill: palette.nearGround },
    { d: shrubs, fill: palette.silhouette },
  ];
};

const paintTrail: ForegroundPainter = (drawing, palette, random) => [
  ...paintField(drawing, palette, random),
  { d: pickTrail(random), fill: palette.trail },
];

const paintPlaza: ForegroundPainter = (drawing, palette) => {
  const rays = generate(21, (index) => {
    const x = (index - 10) * 16 + 8;
    return polygon(x - 0.15, 0, x + 0.15, 0, x * 3 + 0.7, SCENE_BOTTOM, x * 3 - 0.7, SCENE_BOTTOM);
  });
  const courses = [0, -3, -7.5, -13.5, -21].flatMap((y) => rect(0, y, SCENE_WIDTH, 0.35));
  return [
    ...paintGround(drawing, palette),
    fillShape(trapezoid(0, SCENE_BOTTOM, 48, -SCENE_BOTTOM, 16), palette.trail, 0.7),
    fillShape([...rays, ...courses], palette.roles.shade, 0.16),
  ];
};

const paintWater: ForegroundPainter = (drawing, palette, random) => [
  ...paintReflection(drawing, palette, random),
  fillShape(rect(0, -0.8, SCENE_WIDTH, 3.4), palette.nearGround),
];

const paintPool: ForegroundPainter = (drawing, palette, random) => [
  ...paintReflection(drawing, palette, random),
  fillShape(mirror(path(`M0 -1.5H20L62 ${SCENE_BOTTOM}H${SCENE_EXTENT}V${HORIZON}H0Z`)), palette.ground),
  fillShape(mirror(path(`M0 0H24L80 ${SCENE_BOTTOM}H62L20 -1.5H0Z`)), palette.trail),
  fillShape(mirror(path(`M32 -2L35 0H42L140 -20V${SCENE_BOTTOM}H96Z`)), palette.roles.foliage),
];

const paintTerraces: ForegroundPainter = (_drawing, palette) => {
  const mapTerraces = (height: number) =>
    generate(5, (index) => {
      const [edge, y] = [84 + index * 17, -index * 6 - 1];
      return symmetricPath(
        `M0 ${y - height}Q${edge * 0.7} ${y - height} ${edge + height} ${y - height + 5}L${edge - 8} ${y + 6}Q${edge * 0.7} ${y + 1.6} 0 ${y + 1.6}`,
      );
    });
  return [
    fillGradient(toPathData(rect(0, SCENE_BOTTOM, SCENE_WIDTH, 1 - SCENE_BOTTOM)), 1, SCENE_BOTTOM, [
      mixColors(palette.nearRidge, palette.haze, 0.35),
      palette.cloud,
    ]),
    fillShape(trapezoid(0, SCENE_BOTTOM, 330, 4 - SCENE_BOTTOM, 170), palette.roles.foliage),
    fillShape(mapTerraces(5), mixColors(palette.roles.wall, palette.roles.foliage, 0.72)),
    fillShape(mapTerraces(2), palette.ground),
  ];
};

export const FOREGROUND_PAINTERS: Record<Foreground, ForegroundPainter> = {
  field: paintField,
  trail: paintTrail,
  plaza: paintPlaza,
  water: paintWater,
  pool: paintPool,
  terraces: paintTerraces,
};
