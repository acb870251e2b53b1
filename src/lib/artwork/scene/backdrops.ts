import { mixColors } from '@/lib/artwork/color';
import { path } from '@/lib/artwork/geometry/path';
import { rect } from '@/lib/artwork/geometry/primitives';
import { toPathData, type Shape } from '@/lib/artwork/geometry/shape';
import { generate, move } from '@/lib/artwork/geometry/transforms';
import type { GraphicPath } from '@/lib/artwork/graphic';
import type { Random } from '@/lib/artwork/random';
import { fillGradient, fillShape, SCENE_EXTENT } from '@/lib/artwork/scene/paint';
import type { Palette, SceneBackdrop } from '@/lib/artwork/scene/palette';

const RIDGE_STEP = 20;

/** A rolling ridge, written as quadratic curves through the midpoints of sampled heights. */
function createRidgeData(height: number, amplitude: number, random: Random): string {
  const [phase, ripplePhase, wavelength] = [random(0, 7), random(0, 7), random(24, 38)];
  const getY = (x: number) =>
    -Math.round(
      height + amplitude * (Math.sin(x / wavelength + phase) + 0.5 * Math.sin((x * 2.3) / wavelength + ripplePhase)),
    );
  let data = `M${-SCENE_EXTENT} 0`;
  for (let x = -SCENE_EXTENT; x <= SCENE_EXTENT; x += RIDGE_STEP) {
    data += `Q${x} ${getY(x)} ${x + RIDGE_STEP / 2} ${(getY(x) + getY(x + RIDGE_STEP)) / 2}`;
  }
  return `${data}V0Z`;
}

/** Tree crowns are written as SVG arcs, which keeps the path short. */
function paintCanopy(height: number, crownWidth: number, colors: string[], random: Random): GraphicPath {
  const phase = random(0, 7);
  let data = `M${-SCENE_EXTENT} 0V${-height}`;
  for (let x = -SCENE_EXTENT; x < SCENE_EXTENT;) {
    const width = Math.round(crownWidth * random(0.6, 1.4));
    const radius = (width * 0.6).toFixed(1);
    x += width;
    const y = height * (1 + 0.22 * Math.sin(x / 27 + phase)) + random(-1.5, 1.5);
    data += `A${radius} ${radius} 0 0 1 ${x} ${-y.toFixed(1)}`;
  }
  return fillGradient(`${data}V0Z`, height * 1.2, 0, colors);
}

/** Returns a function that repeats an outline at the same random positions, so that facets align with peaks. */
function createRange(count: number, minScale: number, maxScale: number, random: Random) {
  const positions = Array.from({ length: count }, (_, index) => ({
    x: ((index + random(0.2, 0.8)) / count - 0.5) * SCENE_EXTENT * 2,
    scale: random(minScale, maxScale),
  }));
  return (outline: string): Shape => {
    const shape = path(outline);
    return positions.flatMap(({ x, scale }) => move(shape, x, 0, scale));
  };
}

function paintNearRidge(height: number, palette: Palette, random: Random): GraphicPath {
  const colors = [palette.nearRidge, mixColors(palette.nearRidge, palette.haze, 0.35)];
  return fillGradient(createRidgeData(height, height * 0.28, random), height, 0, colors);
}

function paintHills(palette: Palette, random: Random): GraphicPath[] {
  return [
    fillGradient(createRidgeData(36, 7, random), 44, 14, [
      mixColors(palette.farRidge, palette.haze, 0.25),
      palette.haze,
    ]),
    { d: createRidgeData(24, 6, random), fill: mixColors(palette.farRidge, palette.nearRidge, 0.25) },
    paintNearRidge(15, palette, random),
  ];
}

function paintMountains(palette: Palette, random: Random): GraphicPath[] {
  const drawRange = createRange(6, 0.72, 1.12, random);
  const peaks = drawRange('M-78 0L-40 36L-32 33L-14 53L-9 55L0 66L11 54L16 53L30 37L37 40L80 0Z');
  const snow = drawRange('M0 66L-9 55L-14 53L-20 46L-11 49L-8 44L-2 51L4 45L9 49L21 47L16 53L11 54Z');
  const facets = drawRange('M0 66L-2 54L5 44L1 33L13 18L9 0H50L30 37L16 53L11 54Z');
  return [
    fillGradient(toPathData(peaks), 50, 2, [palette.farRidge, palette.haze]),
    fillShape(snow, palette.cloud, 0.8),
    fillShape(facets, palette.roles.shade, 0.12),
    paintNearRidge(19, palette, random),
  ];
}

function paintDesert(palette: Palette, random: Random): GraphicPath[] {
  const mesas = createRange(4, 0.7, 1.1, random)('M-70 0L-40 24L-36 35H-14L-11 38H14L19 26L30 24L33 19L70 0Z');
  const drawDunes = createRange(5, 0.7, 1.1, random);
  return [
    fillGradient(toPathData(mesas), 40, 6, [palette.farRidge, palette.haze]),
    fillShape(drawDunes('M-90 0C-45 6 -25 22 0 24C20 18 40 6 80 0Z'), mixColors(palette.ground, palette.sky[2], 0.3)),
    fillShape(drawDunes('M0 24C8 16 -12 10 4 0H80C40 6 20 18 0 24Z'), palette.nearRidge, 0.55),
  ];
}

function paintForest(palette: Palette, random: Random): GraphicPath[] {
  return [
    { d: createRidgeData(38, 5, random), fill: mixColors(palette.haze, palette.sky[2], 0.25) },
    paintCanopy(29, 7, [palette.farRidge, palette.haze], random),
    paintCanopy(16, 10, [palette.nearRidge, mixColors(palette.nearRidge, palette.roles.foliage, 0.4)], random),
  ];
}

function paintCoast(palette: Palette, random: Random): GraphicPath[] {
  const headland = path('M0 0Q10 2 16 8Q24 14 36 13Q52 24 72 22Q120 32 220 20V0Z');
  const glints = generate(16, (index) => rect(index * 20 - random(150, 165), random(8, 20), random(5, 16), 0.5));
  return [
    fillShape(move(headland, random(-80, -55), 22, -1, 0.55), palette.farRidge),
    fillGradient(toPathData(rect(0, 0, SCENE_EXTENT * 2, 22.2)), 30, 2, [palette.water[1], palette.water[0]]),
    fillShape(glints, palette.sun, 0.5),
    fillShape(move(headland, random(40, 62), 16), palette.nearRidge),
  ];
}

function paintVolcanoes(palette: Palette, random: Random): GraphicPath[] {
  const cone = path('M-110 0Q-36 22 -6 68L0 66.6L6 68Q36 22 110 0Z');
  const cones = [...move(cone, 76, 0), ...move(cone, -104, 0, 0.78)];
  return [
    fillGradient(toPathData(cones), 62, 14, [palette.farRidge, palette.haze]),
    ...paintForest(palette, random).slice(1),
  ];
}

export const BACKDROP_PAINTERS: Record<SceneBackdrop, (palette: Palette, random: Random) => GraphicPath[]> = {
  hills: paintHills,
  mountains: paintMountains,
  desert: paintDesert,
  forest: paintForest,
  coast: paintCoast,
  volcanoes: paintVolcanoes,
};
