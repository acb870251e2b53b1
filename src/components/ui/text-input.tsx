import type { ComponentProps } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { useColors, useIsDark } from '@/hooks/use-colors';
import { fontFamilies, MIN_TOUCH_SIZE } from '@/tamagui.config';

/** A frameless input in the app's type and colours. */
export function TextInput({ style, ...props }: ComponentProps<typeof NativeTextInput>) {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        { minHeight: MIN_TOUCH_SIZE, minWidth: 0, color: colors.text, fontFamily: fontFamilies.body, fontSize: 15 },
        { outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
