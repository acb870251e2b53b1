import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { FLOATING_SHADOW, MIN_TOUCH_SIZE, type ColorName } from '@/tamagui.config';

import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  /** On the page background. */
  surface: { background: '$surface', size: MIN_TOUCH_SIZE, shadow: undefined },
  /** Over a map or an image. */
  floating: { background: '$surface', size: MIN_TOUCH_SIZE, shadow: FLOATING_SHADOW },
  /** Beside a `Button`. */
  secondary: { background: '$surfaceVariant', size: 48, shadow: undefined },
  /** Inside a row or a field. */
  plain: { background: 'transparent', size: MIN_TOUCH_SIZE, shadow: undefined },
} as const;

export type RoundButtonVariant = keyof typeof VARIANTS;

interface RoundButtonProps {
  label: string;
  onPress: () => void;
  variant?: RoundButtonVariant;
  isDisabled?: boolean;
  children: ReactNode;
}

export function RoundButton({ label, onPress, variant = 'surface', isDisabled, children }: RoundButtonProps) {
  const { background, size, shadow } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <View
        width={size}
        height={size}
        items="center"
        justify="center"
        rounded="$pill"
        bg={background}
        boxShadow={shadow}
      >
        {children}
      </View>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<RoundButtonProps, 'children'> {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({ icon, color, isFilled, ...buttonProps }: IconButtonProps) {
  return (
    <RoundButton {...buttonProps}>
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </RoundButton>
  );
}
