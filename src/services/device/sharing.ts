import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../services';

export const deviceSharing: Sharing = {
  shareFile: (uri, { mimeType, fileName }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
  async shareLink(url, message) {
    // Android's share intent has no URL field.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message} ${url}` });
  },
};
