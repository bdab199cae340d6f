import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../interfaces/sharing';

export const deviceSharing: Sharing = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareJsonFile: async (fileName, json) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    try {
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      if (file.exists) file.delete();
    }
  },
};
