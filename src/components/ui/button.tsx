import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: '$accent', color: 'onAccent' },
  secondary: { background: '$surfaceVariant', color: 'text' },
  destructive: { background: '$surfaceVariant', color: 'accent' },
  plain: { background: 'transparent', color: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of the row that holds the button. */
  isWide?: boolean;
}

export function Button({ label, onPress, icon, variant = 'primary', isLoading, isDisabled, isWide }: ButtonProps) {
  const colors = useColors();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => isLoading || onPress()}
      style={isWide ? { flexGrow: 1, flexShrink: 1 } : undefined}
    >
      <XStack minH={48} px={20} py={8} gap={8} items="center" justify="center" rounded={24} bg={background}>
        {isLoading ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          icon && <Icon icon={icon} color={color} size={18} />
        )}
        <Text variant="bodyStrong" color={`$${color}`} text="center" shrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
