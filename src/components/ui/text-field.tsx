import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ComponentProps } from 'react';

import { ErrorHint } from './hint';
import { Text } from './text';
import { TextInput } from './text-input';

interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur'> {
  label: string;
  hint: string;
  /** Replaces `hint`. */
  error?: string | null;
}

/** A single-line input with its label above, and its hint or error below. */
export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? '$text' : '$divider';
  return (
    <YStack gap={6}>
      <Text variant="metaStrong" px={4} aria-hidden>
        {label}
      </Text>
      <View bg="$surface" rounded="$card" borderWidth={1.5} borderColor={error ? '$accent' : borderColor}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.5}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[{ minHeight: 50, paddingHorizontal: 14, fontSize: 17 }, style]}
          {...inputProps}
        />
      </View>
      {error ? (
        <ErrorHint text={error} />
      ) : (
        <Text variant="meta" px={4}>
          {hint}
        </Text>
      )}
    </YStack>
  );
}
