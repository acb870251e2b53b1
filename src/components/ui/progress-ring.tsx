import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size?: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({ fraction, size = 44, strokeWidth = 4, children }: ProgressRingProps) {
  const colors = useColors();
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  return (
    <View width={size} height={size} items="center" justify="center">
      <Svg width={size} height={size} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...circle} stroke={colors.surfaceVariant} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={fraction >= 1 ? colors.visited : colors.accent}
            strokeDasharray={[circumference * fraction, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
