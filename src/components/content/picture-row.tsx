import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LocalizedText } from '@/lib/types';

import { ContentText } from './content-text';

interface PictureRowProps {
  picture: ReactNode;
  title: LocalizedText;
  meta: string;
  /** The lines under `meta`. */
  status?: ReactNode;
  /** A round button for the trailing edge. */
  action?: ReactNode;
  /** A row that picks its subject instead of opening it is a button. */
  role?: 'link' | 'button';
  onPress: () => void;
}

/** A place or a collection, with its picture flush left. */
export function PictureRow({ picture, title, meta, status, action, role = 'link', onPress }: PictureRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const pictureWidth = width / fontScale < 360 ? 80 : 112;

  return (
    <Card flexDirection="row" items="center">
      <Touchable role={role} onPress={onPress} style={{ flex: 1, flexDirection: 'row' }}>
        <View width={pictureWidth} minH={92}>
          {picture}
        </View>
        <YStack flex={1} justify="center" gap={5} pl={12} pr={action ? 0 : 12} py={10}>
          <YStack gap={1}>
            <ContentText variant="rowTitle" maxFontSizeMultiplier={1.5} value={title} />
            <Text variant="meta" maxFontSizeMultiplier={1.8}>{meta}</Text>
          </YStack>
          {status}
        </YStack>
      </Touchable>
      {action}
    </Card>
  );
}
