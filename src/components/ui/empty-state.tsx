import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/artwork/illustration';
import type { Backdrop, PlaceKind } from '@/lib/types';

import { Text } from './text';

interface EmptyStateScene {
  kind: PlaceKind;
  backdrop: Backdrop;
  hue: number;
}

interface EmptyStateProps {
  scene: EmptyStateScene;
  title: string;
  message?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

/** Centres itself in a `ScreenScrollView`. */
export function EmptyState({ scene: { kind, backdrop, hue }, title, message, children }: EmptyStateProps) {
  const archSize = Math.min(184, useWindowDimensions().height * 0.23);
  return (
    <YStack grow={1} items="center" justify="center" gap={16} px={20} py={24}>
      <View
        width={archSize}
        height={archSize * 0.95}
        overflow="hidden"
        rounded="$card"
        borderTopLeftRadius={archSize / 2}
        borderTopRightRadius={archSize / 2}
      >
        <Illustration place={{ id: kind, kind, backdrop }} hue={hue} />
      </View>
      <YStack gap={6} maxW={340} width="100%">
        <Text variant="cardTitle" role="heading" aria-level={2} text="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="$muted" text="center">
            {message}
          </Text>
        )}
      </YStack>
      <YStack gap={4} maxW="100%">
        {children}
      </YStack>
    </YStack>
  );
}
