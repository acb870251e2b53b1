import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/tamagui.config';

import { Icon } from './icon';
import { Text } from './text';

interface LabelProps {
  text: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Without one, the label is a bare status line. */
  background?: ColorName;
}

export function Label({ text, icon, color = 'text', background }: LabelProps) {
  return (
    <XStack
      self="flex-start"
      maxW="100%"
      items="center"
      gap={4}
      {...(background && { bg: `$${background}`, px: 8, py: 4, rounded: '$label' })}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="label" color={`$${color}`} shrink={1}>
        {text}
      </Text>
    </XStack>
  );
}
