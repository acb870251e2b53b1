import { createColor, mixColors } from '@/lib/artwork/color';
import type { Material, Role } from '@/lib/artwork/drawing';
import type { ColorScheme } from '@/lib/artwork/graphic';

export const TIMES_OF_DAY = ['dawn', 'morning', 'noon', 'afternoon', 'sunset', 'dusk'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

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
  afternoon: { light: ['#ea9f5e', '#f7c67c', '#fdeab4'], dark: ['#35283f', '#85524a', '#d29a58'] },
  sunset: { light: ['#c9657a', '#f29877', '#fed792'], dark: ['#331d44', '#853a58', '#d67a55'] },
  dusk: { light: ['#454f96', '#a67fb2', '#fbbf9a'], dark: ['#171a42', '#433877', '#a8688a'] },
};

const WALL_COLORS: Record<Material, string> = {
  plaster: '#fffaf0',
  stone: '#f6e7cd',
  sandstone: '#f5cb94',
  brick: '#e39468',
  timber: '#c98f5c',
};

const NIGHT_COLOR = '#14142b';

/** Yellows turn muddy when darkened, so their dark tones shift towards red or green. */
function getDarkHue(hue: number): number {
  if (hue < 60) return hue * 0.7 - 8;
  return hue < 170 ? hue + (170 - hue) * 0.45 : hue;
}

interface PaletteOptions {
  hue: number;
  timeOfDay: TimeOfDay;
  scheme: ColorScheme;
  material: Material;
  colors?: ColorOverrides;
}

export function createPalette({ hue, timeOfDay, scheme, material, colors = {} }: PaletteOptions): Palette {
  const sky = SKIES[timeOfDay][scheme];
  const [zenith, middle, horizon] = sky;
  const darkHue = getDarkHue(hue);
  const dimColor = (color: string, amount: number) =>
    scheme === 'dark' ? mixColors(color, NIGHT_COLOR, amount) : color;

  const ridge = dimColor(colors.ridge ?? createColor(darkHue, 0.34, 46), 0.5);
  const ground = dimColor(colors.ground ?? mixColors(createColor(hue, 0.44, 60), '#e8c27a', 0.18), 0.5);
  const foliage = dimColor(colors.foliage ?? createColor(darkHue, 0.38, 33), 0.35);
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
      mixColors(mixColors(horizon, middle, 0.6), '#5fb0c0', 0.25),
      mixColors(zenith, dimColor('#1f6a8a', 0.5), 0.5),
    ],
    roles: {
      wall: dimColor(mixColors(colors.wall ?? WALL_COLORS[material], '#f5b870', scheme === 'dark' ? 0.2 : 0), 0.15),
      roof: dimColor(colors.roof ?? createColor(hue, 0.56, 45), 0.1),
      accent: dimColor(colors.accent ?? '#f2b53c', 0.08),
      opening: colors.opening ?? createColor(darkHue, 0.34, 19),
      line: createColor(darkHue, 0.3, 18),
      shade: mixColors(createColor(darkHue, 0.5, 20), '#3a2060', 0.5),
      foliage,
    },
  };
}
