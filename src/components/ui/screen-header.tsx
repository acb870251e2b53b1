import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './text';

/** The large title of a tab. `children` are its round buttons. */
export function ScreenHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <XStack minH={60} items="center" gap={8} pl="$textMargin" pr="$cardMargin" py={8}>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        flex={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {children}
    </XStack>
  );
}
