import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

export const Card = styled(YStack, { bg: '$surface', rounded: '$card', overflow: 'hidden' });
