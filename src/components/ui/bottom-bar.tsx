import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The row of main actions fixed to the bottom of a screen. */
export function BottomBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <XStack
      items="center"
      gap={8}
      px="$textMargin"
      pt={10}
      pb={bottom + 10}
      bg="$surface"
      borderTopWidth={StyleSheet.hairlineWidth}
      borderColor="$divider"
    >
      {children}
    </XStack>
  );
}
