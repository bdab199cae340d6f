import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceSharing } from '@/services/device/deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => shareAsync.mockReset());

it('shares a JSON file with the given name and content', async () => {
  let sharedFile;
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFile = { name: file.name, content: await file.text(), mimeType };
  });

  await deviceSharing.shareJsonFile('export.json', '{}');

  expect(sharedFile).toEqual({ name: 'export.json', content: '{}', mimeType: 'application/json' });
});

async function shareOnPlatform(platform) {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  await deviceSharing.shareJsonFile('export.json', '{}');
  replacedPlatform.restore();
  return new File(shareAsync.mock.lastCall[0]);
}

it('deletes the file after sharing on iOS', async () => {
  expect((await shareOnPlatform('ios')).exists).toBe(false);
});

it('keeps the file for the receiving app on Android', async () => {
  expect((await shareOnPlatform('android')).exists).toBe(true);
});

it('deletes a kept file on request', async () => {
  const file = await shareOnPlatform('android');

  await deviceSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('sharing failed'));

  await expect(deviceSharing.shareJsonFile('export.json', '{}')).rejects.toThrow('sharing failed');

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
