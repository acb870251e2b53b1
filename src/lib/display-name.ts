export const MAX_DISPLAY_NAME_LENGTH = 50;

/** Folds the line breaks and control characters of pasted text into spaces. Returns null for a blank name. */
export function normalizeDisplayName(input: string): string | null {
  return input.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null;
}

/** Counts code points, as the server does. */
export function isDisplayNameTooLong(displayName: string | null): boolean {
  return [...(displayName ?? '')].length > MAX_DISPLAY_NAME_LENGTH;
}
