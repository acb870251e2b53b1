import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ContentImage } from '@/lib/types';

/** Credits `image` and links to its source page. Without an image it credits the illustration. */
export function ImageCredit({ image, color = '$muted' }: { image: ContentImage | null; color?: TextProps['color'] }) {
  const { t } = useTranslation();
  const sourceUrl = image?.sourceUrl;
  const credit = (
    <Text variant="caption" color={color} px="$textMargin" py={8} maxFontSizeMultiplier={1.5}>
      {image ? t('place.photoCredit', { author: image.creditText, license: image.license }) : t('place.illustrationCredit')}
    </Text>
  );
  if (!sourceUrl) return credit;

  return (
    // The target reaches 44 dp by overlapping the image above.
    <Touchable role="link" onPress={() => openBrowserAsync(sourceUrl)} style={{ paddingTop: 13, marginTop: -13 }}>
      {credit}
    </Touchable>
  );
}
