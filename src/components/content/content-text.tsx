import { Text as InlineText } from '@tamagui/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Text, type TextProps } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-formatters';
import { resolveText } from '@/lib/localized-text';
import { hyphenateTitle } from '@/lib/title-hyphenation';
import type { Language, LocalizedText } from '@/lib/types';

const NO_BREAK_SPACE = '\u00a0';
const TITLE_VARIANTS: TextProps['variant'][] = ['title', 'cardTitle', 'rowTitle'];

function LanguageTag({ language }: { language: Language }) {
  const { t } = useTranslation();
  const label = t(language === 'en' ? 'common.onlyInEnglish' : 'common.onlyInUkrainian');
  // On a phone, nested text takes no padding, and a line height of its own would apply to the whole paragraph.
  return (
    <>
      <InlineText fontFamily="$strong" fontSize={11} aria-label={label} role="img" color="$muted" bg="$surfaceVariant">
        {NO_BREAK_SPACE + language.toUpperCase() + NO_BREAK_SPACE}
      </InlineText>{' '}
    </>
  );
}

/** Catalog text in the user's language, or in the other one after a small "EN" or "UK" tag. */
export function ContentText({ value, ...textProps }: { value: LocalizedText } & Omit<TextProps, 'children'>) {
  const language = useLanguage();
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, textProps.maxFontSizeMultiplier ?? Infinity);
  const { text, fallbackLanguage } = resolveText(value, language);
  const isTitle = TITLE_VARIANTS.includes(textProps.variant);
  const displayText = isTitle ? hyphenateTitle(text, fallbackLanguage ?? language, { width, fontScale }) : text;

  return (
    // Android ignores soft hyphens while the frequency is 'none'.
    <Text android_hyphenationFrequency={displayText === text ? 'none' : 'normal'} {...textProps}>
      {fallbackLanguage && <LanguageTag language={fallbackLanguage} />}
      {displayText}
    </Text>
  );
}
