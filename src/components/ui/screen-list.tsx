import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

import { useBottomInset } from '@/hooks/use-bottom-inset';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** The list returns to its top when this changes, as after a new filter. */
  scrollResetKey?: string;
}

/** A virtualised list that ends clear of the tab bar or home indicator. Rows bring their own margins. */
export function ScreenList<Item>({ ref, scrollResetKey, ...props }: ScreenListProps<Item>) {
  const bottomInset = useBottomInset();
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, scrollResetKey]);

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
