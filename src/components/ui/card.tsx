import { styled, YStack } from 'tamagui';

export const Card = styled(YStack, { bg: '$surface', rounded: '$card', overflow: 'hidden' });
