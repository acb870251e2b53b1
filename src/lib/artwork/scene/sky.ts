import { path } from '@/lib/artwork/geometry/path';
import { circle, rect } from '@/lib/artwork/geometry/primitives';
import { toPathData, type Point } from '@/lib/artwork/geometry/shape';
import { generate, move } from '@/lib/artwork/geometry/transforms';
import type { ColorScheme, GraphicPath } from '@/lib/artwork/graphic';
import { memoizeVariants, type Random } from '@/lib/artwork/random';
import { fillGradient, SCENE_BOTTOM, SCENE_EXTENT } from '@/lib/artwork/scene/paint';
import type { Palette } from '@/lib/artwork/scene/palette';

const SKY_HEIGHT = 480;
const CLOUD_OUTLINE = 'M-30 0Q-25 2.6 -18 2.4Q-16 7 -10 5.6C-8 12 3 12.6 5 6.4Q11 8.6 14 3.4Q24 3.4 32 0Z';
const BIRD_OUTLINE = 'M0 0Q-1.4 1.6 -3.6 1.3Q-1.2 2.6 0 .9Q1.4 2.8 3.6 1.9Q1.4 1.8 0 0Z';

function paintDisc([x, y]: Point, radius: number, fill: string, fillOpacity: number): GraphicPath {
  const halfTurn = `a${radius} ${radius} 0 1 0`;
  return { d: `M${x - radius} ${-y}${halfTurn} ${radius * 2} 0${halfTurn} ${-radius * 2} 0Z`, fill, fillOpacity };
}

const pickBirds = memoizeVariants((random) => {
  const bird = path(BIRD_OUTLINE);
  const [x, y] = [random(44, 62), random(74, 84)];
  return toPathData(generate(3, (index) => move(bird, x + index * 8, y + random(-5, 5), random(0.55, 0.9))));
});

const pickStars = memoizeVariants((random) =>
  toPathData(generate(30, (index) => circle(index * 10 - random(140, 150), random(66, 150), random(0.25, 0.55)))),
);

const pickClouds = memoizeVariants((random) => {
  const cloud = path(CLOUD_OUTLINE);
  return toPathData([
    ...move(cloud, random(-135, -105), random(78, 94), random(0.8, 1.1)),
    ...move(cloud, random(-90, -62), random(52, 64), -0.8, 0.45),
    ...move(cloud, random(40, 75), random(90, 97), random(-0.8, -0.6)),
    ...move(cloud, random(88, 125), random(54, 64), random(1, 1.3)),
    ...move(cloud, random(-30, 30), random(126, 140), 0.9),
  ]);
});

export function paintSky(sun: Point, scheme: ColorScheme, palette: Palette, random: Random): GraphicPath[] {
  const isDark = scheme === 'dark';
  const sunRadius = (22 - sun[1] * 0.14) * (isDark ? 0.75 : 1);
  return [
    fillGradient(toPathData(rect(0, SCENE_BOTTOM, SCENE_EXTENT * 2, SKY_HEIGHT)), 125, 18, palette.sky),
    paintDisc(sun, sunRadius * 2.5, palette.sun, isDark ? 0.04 : 0.1),
    paintDisc(sun, sunRadius * 1.65, palette.sun, isDark ? 0.07 : 0.17),
    { d: pickClouds(random), fill: palette.cloud, fillOpacity: isDark ? 0.45 : 0.66 },
    paintDisc(sun, sunRadius, palette.sun, 1),
    isDark
      ? { d: pickStars(random), fill: palette.sun, fillOpacity: 0.7 }
      : { d: pickBirds(random), fill: palette.silhouette, fillOpacity: 0.6 },
  ];
}
