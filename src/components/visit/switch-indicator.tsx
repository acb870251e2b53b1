import { View } from '@tamagui/core';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws the state of a row that is itself the switch, so that the whole row is one touch and screen reader target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View
      width={THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}
      p={TRACK_PADDING}
      items="flex-start"
      rounded="$pill"
      bg={isOn ? '$visited' : '$muted'}
      aria-hidden
    >
      <Animated.View style={thumbStyle}>
        <View width={THUMB_SIZE} height={THUMB_SIZE} rounded="$pill" bg="$surface" />
      </Animated.View>
    </View>
  );
}
