import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { BlurTargetView, BlurView } from 'expo-blur';
import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Stamp from 'lucide-react-native/icons/stamp';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TabBarInsetContext } from '@/hooks/use-bottom-inset';
import { useIsDark } from '@/hooks/use-colors';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE } from '@/tamagui.config';

const TAB_BAR_MIN_HEIGHT = 62;

const TABS = [
  { name: 'journeys', href: '/', icon: BookOpen },
  { name: 'map', href: '/map', icon: MapIcon },
  { name: 'nearby', href: '/nearby', icon: LocateFixed },
  { name: 'saved', href: '/saved', icon: Heart },
  { name: 'passport', href: '/passport', icon: Stamp },
] as const;

function TabButton({ name, icon }: (typeof TABS)[number]) {
  const { t } = useTranslation();
  const { isFocused, onPress } = useTabTrigger({ name }).triggerProps;
  const color = isFocused ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      style={{ flexGrow: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 3 }}
    >
      <Icon icon={icon} color={color} size={23} />
      <Text variant="captionStrong" color={`$${color}`} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`common.${name}`)}
      </Text>
    </Touchable>
  );
}

export function AppTabs() {
  const isDark = useIsDark();
  const barOffset = useSafeAreaInsets().bottom + 8;
  const [barHeight, setBarHeight] = useState(TAB_BAR_MIN_HEIGHT);
  const blurTarget = useRef<NativeView>(null);

  return (
    <TabBarInsetContext value={barOffset + barHeight}>
      <Tabs>
        <BlurTargetView ref={blurTarget} style={{ flex: 1 }}>
          <TabSlot style={{ flexShrink: 1 }} />
        </BlurTargetView>

        {/* Tabs reads its routes from a direct TabList child; the visible bar follows. */}
        <TabList style={{ display: 'none' }}>
          {TABS.map(({ name, href }) => (
            <TabTrigger key={name} name={name} href={href} />
          ))}
        </TabList>

        <View position="absolute" b={barOffset} l={12} r={12} rounded={28} boxShadow={FLOATING_SHADOW}>
          <BlurView
            blurTarget={blurTarget}
            blurMethod="dimezisBlurViewSdk31Plus"
            intensity={70}
            tint={isDark ? 'dark' : 'light'}
            style={{ borderRadius: 28, overflow: 'hidden' }}
          >
            {/* Keeps the labels' contrast over any photo. */}
            <View style={StyleSheet.absoluteFill} bg="$surface" opacity={0.8} />
            <XStack
              role="tablist"
              minH={TAB_BAR_MIN_HEIGHT}
              px={6}
              onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
            >
              {TABS.map((tab) => (
                <TabButton key={tab.name} {...tab} />
              ))}
            </XStack>
          </BlurView>
        </View>
      </Tabs>
    </TabBarInsetContext>
  );
}
