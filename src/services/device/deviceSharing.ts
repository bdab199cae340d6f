import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../interfaces/sharing';

const DIRECTORY_NAME = 'shared-files';

async function deleteSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  await deleteSharedFiles();
  const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
  try {
    file.create({ intermediates: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } catch (error) {
    await deleteSharedFiles();
    throw error;
  }
  // An Android app can read the file long after `shareAsync` resolves, as a cloud drive does for its upload.
  if (Platform.OS === 'ios') await deleteSharedFiles();
}

export const deviceSharing: Sharing = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareJsonFile,
  deleteSharedFiles,
};
