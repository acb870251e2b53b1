import { useThemeName } from '@tamagui/core';

import type { ColorScheme } from '@/lib/artwork/graphic';

export function useArtworkScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}
