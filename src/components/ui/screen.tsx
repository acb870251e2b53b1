import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/use-bottom-inset';

/** A page that starts below the status bar. */
export function Screen({ isModal, children }: { isModal?: boolean; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  // iOS presents a modal as a sheet that is already clear of the status bar.
  const paddingTop = isModal && Platform.OS === 'ios' ? 8 : top;
  return (
    <YStack flex={1} bg="$background" pt={paddingTop}>
      {children}
    </YStack>
  );
}

/** A scrolling column of cards that ends clear of the tab bar or home indicator. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <YStack grow={1} px="$cardMargin" pb={bottomInset + 16} gap="$cardGap">
        {children}
      </YStack>
    </ScrollView>
  );
}
