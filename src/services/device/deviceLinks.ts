import { openSettings, openURL } from 'expo-linking';
import type { Links } from '../interfaces/links';

export const deviceLinks: Links = {
  // The rejection is dropped because its message holds the phone number and the message text.
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => openSettings(),
};
