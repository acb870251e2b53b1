import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useBottomInset } from '@/hooks/use-bottom-inset';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, as after a new filter. */
  scrollResetKey?: string;
}

/** A virtualised list that ends clear of the tab bar or home indicator. Rows bring their own margins. */
export function ScreenList<Item>({ scrollResetKey, ...props }: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring to a visible row makes a filtered list jump.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
