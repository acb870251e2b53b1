import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE } from '@/tamagui.config';

import { IconButton } from './icon-button';
import { Text } from './text';

export const NAVIGATION_BAR_HEIGHT = 60;

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ isModal }: { isModal?: boolean }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isModal ? X : ChevronLeft}
      label={t(isModal ? 'common.close' : 'common.back')}
      onPress={navigateBack}
    />
  );
}

export function NavigationTitle({ title }: { title: string }) {
  return (
    <Text variant="barTitle" role="heading" aria-level={1} text="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {title}
    </Text>
  );
}

/** The top bar of a pushed screen or a modal. */
export function NavigationBar({ title, isModal }: { title?: string; isModal?: boolean }) {
  return (
    <XStack height={NAVIGATION_BAR_HEIGHT} items="center" gap={8} px="$cardMargin">
      <BackButton isModal={isModal} />
      <View flex={1}>{title !== undefined && <NavigationTitle title={title} />}</View>
      <View width={MIN_TOUCH_SIZE} />
    </XStack>
  );
}
