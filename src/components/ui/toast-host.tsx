import { XStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { hideToast, useToast } from '@/store/use-toast';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE } from '@/tamagui.config';

import { Text } from './text';
import { Touchable } from './touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 6000;
/** Clears both the tab bar and a `BottomBar`. */
const TOAST_BOTTOM_OFFSET = 88;

export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  function handleAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={{ position: 'absolute', left: 12, right: 12, bottom: bottom + TOAST_BOTTOM_OFFSET }}
    >
      <XStack role="status" items="center" gap={16} px={16} rounded="$card" bg="$text" boxShadow={FLOATING_SHADOW}>
        <Text color="$background" flex={1} minW={0} py={14}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={handleAction}
            style={{ minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' }}
          >
            <Text variant="bodyStrong" color="$background" text="right" textDecorationLine="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </XStack>
    </Animated.View>
  );
}
