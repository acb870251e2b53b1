import type { Language, LocalizedText } from './types';

export interface ResolvedText {
  text: string;
  /** The language of `text` when it is not the requested one. */
  fallbackLanguage: Language | null;
}

export function resolveText(localizedText: LocalizedText, language: Language): ResolvedText {
  const text = localizedText[language];
  if (text) return { text, fallbackLanguage: null };

  const otherLanguage = language === 'en' ? 'uk' : 'en';
  const otherText = localizedText[otherLanguage];
  return otherText ? { text: otherText, fallbackLanguage: otherLanguage } : { text: '', fallbackLanguage: null };
}

/** Joins the parts of a meta line, skipping absent ones. */
export function joinMeta(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
