import { styled, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

export const SkeletonBlock = styled(View, { bg: '$surfaceVariant', rounded: '$label' });

/** Pulses its `SkeletonBlock`s and tells screen readers that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

export function ParagraphSkeleton({ lineCount }: { lineCount: number }) {
  return (
    <Skeleton>
      <YStack gap={12} py={6}>
        {Array.from({ length: lineCount }, (_, index) => (
          <SkeletonBlock key={index} height={15} width={index === lineCount - 1 ? '60%' : '100%'} />
        ))}
      </YStack>
    </Skeleton>
  );
}
