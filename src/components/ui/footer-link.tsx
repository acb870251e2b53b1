import { XStack } from '@tamagui/stacks';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { MIN_TOUCH_SIZE } from '@/tamagui.config';

import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface FooterLinkProps extends Pick<TouchableProps, 'onPress' | 'role' | 'disabled'> {
  label: string;
  isLoading?: boolean;
}

/** A small text action below a screen's main button. */
export function FooterLink({ label, isLoading, ...touchableProps }: FooterLinkProps) {
  const { accent } = useColors();
  return (
    <Touchable aria-busy={isLoading} {...touchableProps}>
      <XStack minH={MIN_TOUCH_SIZE} items="center" gap={6} px={6}>
        {isLoading && <ActivityIndicator color={accent} aria-hidden />}
        <Text variant="metaStrong" color="$accent">
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
