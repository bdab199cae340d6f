import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../interfaces/sharing';

export const deviceSharing: Sharing = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
};
