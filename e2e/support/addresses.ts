/** The exported preview, unless E2E_APP_URL names a running Expo dev server. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8181';

/** The API address in the preview's bundle. The tests' browser resolves it to their own server. */
export const PUBLIC_API_URL = 'http://localhost:8080';
