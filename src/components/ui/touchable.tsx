import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of everything that can be tapped: a button that dims while pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  const restingOpacity = disabled ? 0.45 : 1;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, { opacity: pressed ? 0.65 : restingOpacity }]}
      {...props}
    />
  );
}
