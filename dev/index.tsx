import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { DevRoot } from './dev-root';

// In a browser, Google sign-in ends in a popup. It hands its URL to the opener, and must not redeem the link as well.
const isAuthPopup = Boolean(window.opener) && maybeCompleteAuthSession().type === 'success';

if (!isAuthPopup) registerRootComponent(DevRoot);
