import { View } from '@tamagui/core';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Touchable } from '@/components/ui/touchable';

import { PanelSheet } from './panel-sheet';

/** The page margin, inside which no screen has a control. */
const HANDLE_WIDTH = 12;

function PanelHandle({ onPress }: { onPress: () => void }) {
  const handle = (
    <Touchable
      testID="dev-panel-handle"
      aria-label="Developer tools"
      onPress={onPress}
      style={{ position: 'absolute', left: 0, top: '42%', width: HANDLE_WIDTH, paddingVertical: 16 }}
    >
      <View width={7} height={52} bg="$muted" opacity={0.55} borderTopRightRadius={7} borderBottomRightRadius={7} />
    </Touchable>
  );
  if (Platform.OS !== 'ios') return handle;
  // iOS presents modals above the app's root view.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{handle}</FullWindowOverlay>;
}

/** Test logins and the fake store's controls, behind a handle at the left edge of every screen. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <PanelHandle onPress={() => setIsOpen(true)} />;
  return (
    // The router's own provider covers only its screens.
    <SafeAreaProvider style={[StyleSheet.absoluteFill, { pointerEvents: 'box-none' }]}>
      <PanelSheet onDismiss={() => setIsOpen(false)} />
    </SafeAreaProvider>
  );
}
