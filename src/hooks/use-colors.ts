import { useThemeName } from '@tamagui/core';

import { palettes, type Palette } from '@/tamagui.config';

export function useIsDark(): boolean {
  return useThemeName() === 'dark';
}

/** Plain colour values, for components that cannot take a Tamagui token such as `$accent`. */
export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
