import { readAppConfig } from '@/services/device/appConfig';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createOidcIdentityProvider } from '@/services/device/oidcIdentityProvider';
import { crashlyticsReporter } from '@/services/device/crashlyticsReporter';
import { devicePush } from '@/services/device/devicePush';
import { unavailableBilling } from '@/services/device/unavailableBilling';
import { registerApp } from '@/registerApp';

const config = readAppConfig();

registerApp({
  ...createDeviceServices(config.apiUrl),
  identityProvider: createOidcIdentityProvider(config),
  billing: unavailableBilling,
  push: devicePush,
  crashReporter: crashlyticsReporter,
});
