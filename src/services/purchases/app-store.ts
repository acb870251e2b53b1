import { Platform } from 'react-native';

/** The store that sells subscriptions on this platform. */
export const APP_STORE =
  Platform.OS === 'ios'
    ? ({ nameKey: 'paywall.appStore', managementUrl: 'https://apps.apple.com/account/subscriptions' } as const)
    : ({
        nameKey: 'paywall.googlePlay',
        managementUrl: 'https://play.google.com/store/account/subscriptions',
      } as const);
