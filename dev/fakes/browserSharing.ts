import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '@/services/interfaces/sharing';

export const browserSharing: Sharing = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareText: async (text) => {
    window.alert(`A phone opens the share sheet with:\n\n${text}`);
  },
  shareJsonFile: async (fileName, json) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: async () => undefined,
};
