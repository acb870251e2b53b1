import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { shorthands } from '@tamagui/shorthands/v4';

const light = {
  background: '#F7F7F7',
  surface: '#FFFFFF',
  surfaceVariant: '#EDEDED',
  divider: '#DEDEDE',
  text: '#161616',
  muted: '#636363',
  accent: '#B5381F',
  onAccent: '#FFFFFF',
  visited: '#1E7150',
  uncertain: '#855400',
  uncertainBackground: '#FCF0D6',
  reconstructed: '#2B569A',
  reconstructedBackground: '#E4EDFB',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#101010',
  surface: '#1C1C1C',
  surfaceVariant: '#2A2A2A',
  divider: '#383838',
  text: '#F5F5F5',
  muted: '#ABABAB',
  accent: '#F2896B',
  onAccent: '#161616',
  visited: '#62C79B',
  uncertain: '#F0C066',
  uncertainBackground: '#382B10',
  reconstructed: '#9DBEF5',
  reconstructedBackground: '#19283F',
};

export const palettes = { light, dark };

export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 2px 12px rgba(0, 0, 0, 0.16)';

/** Each weight is its own family, because Android cannot select a weight of a font loaded at run time. */
export const fontFamilies = {
  body: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  reading: 'Literata_400Regular',
  heading: 'Literata_600SemiBold',
};

const typeScale = {
  size: { caption: 11, label: 12, meta: 13, body: 15, true: 15, row: 17, reading: 17, card: 20, title: 28 },
  lineHeight: { caption: 15, label: 16, meta: 18, body: 21, true: 21, row: 22, reading: 27, card: 26, title: 36 },
};

export const tamaguiConfig = createTamagui({
  shorthands,
  themes: palettes,
  fonts: {
    body: createFont({ ...typeScale, family: fontFamilies.body }),
    strong: createFont({ ...typeScale, family: fontFamilies.strong }),
    reading: createFont({ ...typeScale, family: fontFamilies.reading }),
    heading: createFont({ ...typeScale, family: fontFamilies.heading }),
  },
  tokens: createTokens({
    space: { rowGap: 8, cardGap: 12, cardMargin: 12, textMargin: 16, true: 12 },
    size: { true: MIN_TOUCH_SIZE },
    radius: { label: 7, card: 12, sheet: 22, pill: 999, true: 12 },
    zIndex: { true: 0 },
  }),
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    onlyAllowShorthands: true,
    styleCompat: 'react-native',
  },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppConfig {}
}
