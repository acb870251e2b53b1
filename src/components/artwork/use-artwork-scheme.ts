import { useThemeName } from 'tamagui';

import type { ColorScheme } from '@/lib/artwork/graphic';

export function useArtworkScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}
