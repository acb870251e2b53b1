import { styled, Text as TamaguiText, type GetProps } from '@tamagui/core';

export const Text = styled(TamaguiText, {
  color: '$text',
  text: 'left',
  variants: {
    variant: {
      title: { fontFamily: '$heading', fontSize: '$title', lineHeight: '$title' },
      cardTitle: { fontFamily: '$heading', fontSize: '$card', lineHeight: '$card' },
      rowTitle: { fontFamily: '$heading', fontSize: '$row', lineHeight: '$row' },
      reading: { fontFamily: '$reading', fontSize: '$reading', lineHeight: '$reading' },
      barTitle: { fontFamily: '$strong', fontSize: '$row', lineHeight: '$row' },
      body: { fontFamily: '$body', fontSize: '$body', lineHeight: '$body' },
      bodyStrong: { fontFamily: '$strong', fontSize: '$body', lineHeight: '$body' },
      meta: { fontFamily: '$body', fontSize: '$meta', lineHeight: '$meta', color: '$muted' },
      metaStrong: { fontFamily: '$strong', fontSize: '$meta', lineHeight: '$meta' },
      label: { fontFamily: '$strong', fontSize: '$label', lineHeight: '$label' },
      caption: { fontFamily: '$body', fontSize: '$caption', lineHeight: '$caption', color: '$muted' },
      captionStrong: { fontFamily: '$strong', fontSize: '$caption', lineHeight: '$caption' },
    },
  } as const,
  defaultVariants: { variant: 'body' },
});

export type TextProps = GetProps<typeof Text>;
