import { createColor, getVividSaturation, mixColors } from '@/lib/artwork/color';
import type { Foreground, Material, Role } from '@/lib/artwork/drawing';
import type { ColorScheme } from '@/lib/artwork/graphic';
import type { Backdrop } from '@/lib/types';

export const TIMES_OF_DAY = ['dawn', 'morning', 'noon', 'afternoon', 'sunset', 'dusk'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** Covers may use backdrops that content cannot name. */
export type SceneBackdrop = Backdrop | 'volcanoes';

/** Daylight colours that replace those derived from the collection's hue. */
export type ColorOverrides = Partial<Record<Role | 'ground' | 'ridge', string>>;

type Sky = readonly [zenith: string, middle: string, horizon: string];

export interface Palette {
  sky: Sky;
  sun: string;
  cloud: string;
  haze: string;
  farRidge: string;
  nearRidge: string;
  ground: string;
  nearGround: string;
  trail: string;
  silhouette: string;
  water: readonly [far: string, near: string];
  roles: Record<Role, string>;
}

const SKIES: Record<TimeOfDay, Record<ColorScheme, Sky>> = {
  dawn: { light: ['#8f9bd0', '#eab3b6', '#ffe0b8'], dark: ['#262a58', '#6c4c7c', '#cf8a80'] },
  morning: { light: ['#58a9b8', '#a5d3cb', '#fbeec6'], dark: ['#10303f', '#27616b', '#8fa88c'] },
  noon: { light: ['#4a8fd0', '#93c4e4', '#e9f0e2'], dark: ['#111f45', '#274a80', '#6f94b4'] },
  afternoon: { light: ['#e58f52', '#f5b96a', '#fcdf9e'], dark: ['#35283f', '#85524a', '#d29a58'] },
  sunset: { light: ['#c9657a', '#f29877', '#fed792'], dark: ['#331d44', '#853a58', '#d67a55'] },
  dusk: { light: ['#454f96', '#a67fb2', '#fbbf9a'], dark: ['#171a42', '#433877', '#a8688a'] },
};

const WALL_COLORS: Record<Material, string> = {
  plaster: '#fffaf0',
  stone: '#f6e7cd',
  sandstone: '#f5cb94',
  brick: '#e39468',
  timber: '#e2a86c',
  rock: '#efe0c6',
  earth: '#f3c890',
  turf: '#f6e7cd',
};

const NIGHT_COLOR = '#14142b';

/** Yellows turn muddy when darkened, so their dark tones shift towards red or green. */
function getDarkHue(hue: number): number {
  if (hue < 60) return hue * 0.7 - 8;
  return hue < 170 ? hue + (170 - hue) * 0.45 : hue;
}

function isWarmHue(hue: number): boolean {
  return hue < 60 || hue > 310;
}

/** Warm hues rotate towards ochre, and blues become green, because blue ground reads as water. */
function getGroundHue(hue: number): number {
  if (isWarmHue(hue)) return (hue > 180 ? hue - 360 : hue) * 0.7 + 25;
  return hue < 245 ? Math.min(hue, 140) : hue;
}

function getGroundColor(hue: number, backdrop: SceneBackdrop, foreground: Foreground): string {
  const grass = mixColors(createColor(getGroundHue(hue), 0.34, 62), '#e8c27a', 0.18);
  if (backdrop === 'desert') return mixColors(grass, '#e6b370', 0.85);
  return foreground === 'plaza' ? mixColors(grass, '#c9b2a0', 0.65) : grass;
}

function getRoofColor(hue: number, material: Material): string {
  const tint = createColor(hue < 60 ? hue * 0.7 : hue, getVividSaturation(hue), 47);
  switch (material) {
    case 'rock':
      return mixColors('#a8937c', tint, 0.22);
    case 'earth':
      return mixColors('#bd7c48', tint, 0.14);
    case 'turf':
      return mixColors('#86b45a', tint, 0.2);
    case 'timber':
      return mixColors('#5f4036', tint, 0.3);
    default:
      return tint;
  }
}

interface PaletteOptions {
  backdrop: SceneBackdrop;
  foreground: Foreground;
  hue: number;
  timeOfDay: TimeOfDay;
  scheme: ColorScheme;
  material: Material;
  colors?: ColorOverrides;
}

export function createPalette({
  hue,
  backdrop,
  foreground,
  timeOfDay,
  scheme,
  material,
  colors = {},
}: PaletteOptions): Palette {
  const sky = SKIES[timeOfDay][scheme];
  const [zenith, middle, horizon] = sky;
  const darkHue = getDarkHue(hue);
  const dimColor = (color: string, amount: number) =>
    scheme === 'dark' ? mixColors(color, NIGHT_COLOR, amount) : color;

  const ridge = dimColor(colors.ridge ?? createColor(darkHue, 0.28, 46), 0.5);
  const ground = dimColor(colors.ground ?? getGroundColor(hue, backdrop, foreground), 0.5);
  const foliage = dimColor(
    colors.foliage ?? createColor(isWarmHue(hue) ? 150 : (darkHue + getGroundHue(hue)) / 2, 0.28, 34),
    0.35,
  );
  const farRidge = mixColors(ridge, mixColors(middle, zenith, 0.3), 0.58);

  return {
    sky,
    sun: scheme === 'dark' ? '#ecdcb8' : '#fff8dc',
    cloud: mixColors(horizon, scheme === 'dark' ? middle : '#ffffff', 0.5),
    haze: mixColors(farRidge, horizon, 0.6),
    farRidge,
    nearRidge: mixColors(ridge, middle, 0.2),
    ground,
    nearGround: mixColors(ground, foliage, 0.5),
    trail: mixColors(ground, dimColor('#fff0cf', 0.5), 0.6),
    silhouette: mixColors(foliage, NIGHT_COLOR, 0.35),
    water: [
      mixColors(horizon, dimColor(timeOfDay === 'sunset' ? '#e88f8a' : '#62b0d0', 0.5), 0.55),
      mixColors(zenith, dimColor('#1f6a96', 0.5), 0.68),
    ],
    roles: {
      wall: dimColor(mixColors(colors.wall ?? WALL_COLORS[material], '#f5b870', scheme === 'dark' ? 0.2 : 0), 0.15),
      roof: dimColor(colors.roof ?? getRoofColor(hue, material), 0.1),
      accent: dimColor(colors.accent ?? '#f2b53c', 0.08),
      opening: colors.opening ?? createColor(darkHue, 0.34, 19),
      line: createColor(darkHue, 0.3, 18),
      shade: mixColors(createColor(darkHue, 0.5, 20), '#3a2060', 0.5),
      foliage,
    },
  };
}
