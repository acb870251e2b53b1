import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/tamagui.config';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <YStack gap={6}>
      {title !== undefined && (
        <Text variant="metaStrong" role="heading" aria-level={2} color="$muted" px={4} pt={6}>
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View height={StyleSheet.hairlineWidth} ml={14} bg="$divider" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </YStack>
  );
}

interface RowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  color?: ColorName;
  /** Replaces the chevron of a row that can be pressed; null shows nothing. */
  accessory?: ReactNode;
}

export function Row({ title, icon, description, value, color = 'text', accessory, ...touchableProps }: RowProps) {
  const chevron = touchableProps.onPress && <Icon icon={ChevronRight} color="muted" size={18} />;
  const content = (
    <XStack minH={56} items="center" gap={12} px={14} py={10}>
      {icon && <Icon icon={icon} color={color} />}
      <YStack flex={1} gap={1}>
        <XStack flexWrap="wrap" columnGap={12} justify="space-between">
          <Text variant="bodyStrong" color={`$${color}`} shrink={1}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="$muted" shrink={1}>
              {value}
            </Text>
          )}
        </XStack>
        {description !== undefined && <Text variant="meta">{description}</Text>}
      </YStack>
      {accessory === undefined ? chevron : accessory}
    </XStack>
  );
  return touchableProps.onPress ? <Touchable {...touchableProps}>{content}</Touchable> : content;
}
