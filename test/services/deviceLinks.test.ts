import { openURL } from 'expo-linking';
import { deviceLinks } from '@/services/device/deviceLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('resolves to true after handing the link to another app', async () => {
  openURL.mockResolvedValue(true);

  expect(await deviceLinks.openUrl('tel:+33639984127')).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('tel:+33639984127');
});

it('resolves to false instead of passing on an error that quotes the link', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL: tel:+33639984127'));

  expect(await deviceLinks.openUrl('tel:+33639984127')).toBe(false);
});
