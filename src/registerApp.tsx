import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { startBackgroundWork } from './features/account/backgroundWork';
import type { Services } from './services/services';
import { createRuntime, RuntimeContext } from './runtime';

const routeContext = require.context('./app');

/** Starts the app with the services of an entry point. Call it while the entry module loads. */
export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  // A background start mounts no view, so this cannot run in a component.
  startBackgroundWork(runtime);
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    );
  }
  registerRootComponent(App);
}
