import { useLocalSearchParams } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { CallbackScreen } from '@/components/sign-in/callback-screen';
import type { CallbackParams } from '@/services/auth/sign-in';

// An auth session's own window hands its URL to the app that opened it, and must not redeem the link as well.
const isAuthSessionWindow = maybeCompleteAuthSession().type === 'success';

export default function CallbackRoute() {
  const { linkToken, error } = useLocalSearchParams<CallbackParams>();
  return isAuthSessionWindow ? null : <CallbackScreen linkToken={linkToken} error={error} />;
}
