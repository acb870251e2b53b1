import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomValues } from 'expo-crypto';

const VERIFIER_BYTE_COUNT = 32;

function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function createCodeVerifier(): string {
  const bytes = getRandomValues(new Uint8Array(VERIFIER_BYTE_COUNT));
  return convertToBase64Url(btoa(String.fromCharCode(...bytes)));
}

/** The S256 method of RFC 7636. */
export async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const options = { encoding: CryptoEncoding.BASE64 };
  return convertToBase64Url(await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, options));
}
