import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import type { Ref } from 'react';

import { useColors } from '@/hooks/use-colors';

export type SheetRef = TrueSheet;

/** A native bottom sheet. Render it beside a list, not inside one, and await `dismiss()` before navigating. */
export function Sheet(props: TrueSheetProps & { ref?: Ref<SheetRef> }) {
  const colors = useColors();
  return (
    <TrueSheet
      detents={['auto']}
      cornerRadius={22}
      backgroundColor={colors.surface}
      grabberOptions={{ color: colors.accent, adaptive: false, width: 42, height: 5, topMargin: 8 }}
      {...props}
    />
  );
}
