import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

/** When `PRESS_SPRING` first reaches its target. */
const IMPACT_DELAY_MS = 130;
const PRESS_SPRING = { mass: 1, stiffness: 420, damping: 22 };
const RAISED_SCALE = 1.9;

/** Drops `children` onto the page with a spring and a haptic. With reduced motion, Reanimated shows them at once. */
export function StampPress({ delayMs = 0, children }: { delayMs?: number; children: ReactNode }) {
  const elevation = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, 1 - elevation.get()),
    transform: [{ scale: 1 + (RAISED_SCALE - 1) * elevation.get() }, { rotate: `${-12 * elevation.get()}deg` }],
  }));

  useEffect(() => {
    elevation.set(withDelay(delayMs, withSpring(0, PRESS_SPRING)));
    const timer = setTimeout(() => impactAsync(ImpactFeedbackStyle.Heavy), delayMs + IMPACT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [elevation, delayMs]);

  return (
    <Animated.View style={style} aria-hidden>
      {children}
    </Animated.View>
  );
}
