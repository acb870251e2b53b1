import { View } from '@tamagui/core';

/** Decorative: the text beside it states the numbers. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View height={5} rounded="$pill" bg="$surfaceVariant" overflow="hidden" aria-hidden>
      <View height="100%" width={`${fraction * 100}%`} rounded="$pill" bg={fraction >= 1 ? '$visited' : '$accent'} />
    </View>
  );
}
