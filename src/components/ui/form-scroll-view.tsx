import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/use-bottom-inset';

/** The height of a field's hint and the button below it. */
const KEYBOARD_OFFSET = 140;

/** A scrolling form that keeps the focused field and its button above the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <YStack grow={1} gap={16} px="$cardMargin" pb={bottomInset + 8}>
        {children}
      </YStack>
    </KeyboardAwareScrollView>
  );
}
