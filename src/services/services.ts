import type { AddressBook } from './interfaces/addressBook';
import type { BackgroundSync } from './interfaces/backgroundSync';
import type { Billing } from './interfaces/billing';
import type { Connectivity } from './interfaces/connectivity';
import type { CrashReporter } from './interfaces/crashReporter';
import type { IdentityProvider } from './interfaces/identityProvider';
import type { Links } from './interfaces/links';
import type { Push } from './interfaces/push';
import type { Reminders } from './interfaces/reminders';
import type { Sharing } from './interfaces/sharing';
import type { KeyValueStorage, TokenStorage } from './interfaces/storage';

/** Everything outside the app's own code. An entry point builds it and passes it to `registerApp`. */
export interface Services {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  links: Links;
  sharing: Sharing;
  addressBook: AddressBook;
  reminders: Reminders;
  backgroundSync: BackgroundSync;
  identityProvider: IdentityProvider;
  billing: Billing;
  push: Push;
  crashReporter: CrashReporter;
}
