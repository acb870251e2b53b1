import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useEffect, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { FLOATING_SHADOW } from '@/tamagui.config';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 64;
const DISMISS_VELOCITY = 600;
const SLIDE_TIMING = { duration: 200 };

interface InlineSheetProps {
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is part of its screen. A native one would cover the tab bar and stay above other screens. */
export function InlineSheet({ onHeightChange, onClose, children }: InlineSheetProps) {
  const bottomInset = useBottomInset();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  useHardwareBack(onClose);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        style={slideStyle}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
      >
        <YStack
          px="$textMargin"
          pt={8}
          pb={bottomInset + 12}
          gap={12}
          bg="$surface"
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          boxShadow={FLOATING_SHADOW}
        >
          <View self="center" width={42} height={5} rounded="$pill" bg="$accent" />
          {children}
        </YStack>
      </Animated.View>
    </GestureDetector>
  );
}
