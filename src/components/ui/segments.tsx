import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { ScrollView } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/tamagui.config';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({ options, value, onChange }: SegmentsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <XStack role="tablist">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
            >
              <View px={16} py={9} rounded="$pill" bg={isSelected ? '$surfaceVariant' : 'transparent'}>
                <Text variant="metaStrong" color={isSelected ? '$accent' : '$muted'} maxFontSizeMultiplier={1.5}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </XStack>
    </ScrollView>
  );
}
