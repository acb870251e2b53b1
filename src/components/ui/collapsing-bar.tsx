import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

import { BackButton, NAVIGATION_BAR_HEIGHT, NavigationTitle } from './navigation-bar';

const SCRIM_COLORS = ['rgba(0, 0, 0, 0.45)', 'rgba(0, 0, 0, 0)'] as const;

/** Tracks whether a header image, at most `maxVisibleHeight` tall below the status bar, has scrolled under the bar. */
export function useCollapsingBar(maxVisibleHeight: number) {
  const visibleHeight = Math.min(maxVisibleHeight, Math.round(useWindowDimensions().height / 3));
  const { top } = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    barHeight: top + NAVIGATION_BAR_HEIGHT,
    imageHeight: top + visibleHeight,
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsCollapsed(nativeEvent.contentOffset.y > visibleHeight - NAVIGATION_BAR_HEIGHT - 16),
  };
}

interface CollapsingBarProps {
  title: string;
  isCollapsed: boolean;
  /** A round button for the trailing edge. */
  action?: ReactNode;
}

/** Round buttons over a header image, which become a titled bar once the image has scrolled away. */
export function CollapsingBar({ title, isCollapsed, action }: CollapsingBarProps) {
  const { top } = useSafeAreaInsets();
  const colors = useColors();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isCollapsed ? 1 : 0, { duration: 150 }) }));

  return (
    <View position="absolute" t={0} l={0} r={0} z={3} pt={top} pointerEvents="box-none">
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <LinearGradient
        colors={SCRIM_COLORS}
        style={[StyleSheet.absoluteFill, { height: top * 1.6, pointerEvents: 'none' }]}
      />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background, pointerEvents: isCollapsed ? 'auto' : 'none' },
          fadeStyle,
        ]}
      />
      <XStack height={NAVIGATION_BAR_HEIGHT} items="center" gap={8} px="$cardMargin" pointerEvents="box-none">
        <BackButton />
        <Animated.View aria-hidden style={[{ flex: 1, pointerEvents: 'none' }, fadeStyle]}>
          <NavigationTitle title={title} />
        </Animated.View>
        <View minW={MIN_TOUCH_SIZE}>{action}</View>
      </XStack>
    </View>
  );
}
