const CODE_LENGTH = 8;

/** Counts letters and digits only. The server ignores separators, and folds case and look-alike characters. */
export function isCodeComplete(input: string): boolean {
  return input.match(/[\p{L}\p{N}]/gu)?.length === CODE_LENGTH;
}
