import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { ColorName } from '@/tamagui.config';

import { Icon } from './icon';
import { Text } from './text';

/** A quiet line of explanation. */
export function Hint({ icon, text, color = 'muted' }: { icon: LucideIcon; text: string; color?: ColorName }) {
  return (
    <XStack gap={8} px={4} maxW="100%">
      <View pt={2}>
        <Icon icon={icon} color={color} size={14} />
      </View>
      <Text variant="meta" color={`$${color}`} shrink={1}>
        {text}
      </Text>
    </XStack>
  );
}

/** An error beside the field or button that caused it. */
export function ErrorHint({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <View role="alert">
      <Hint icon={CircleAlert} text={text} color="accent" />
    </View>
  );
}
