import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createRuntime, RuntimeContext } from '@/runtime';
import { createTestRecords, TEST_TIME } from './factories';
import { FakeApi } from './FakeApi';
import { createTestServices } from './testServices';

/** Runs the timers and promises of the next `durationMs`. The default covers one animation. */
export function advanceTime(durationMs = 300) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control and waits for the effects, such as a sheet that closes. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  await advanceTime();
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Renders the whole app at `path` on fake services, with a fake clock that starts at `TEST_TIME`. */
export async function renderApp({
  path = '/',
  records = createTestRecords(),
  services = createTestServices(),
  handlers = {},
  isSignedIn = true,
} = {}) {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const api = new FakeApi(records);
  Object.assign(api.handlers, handlers);
  const runtime = createRuntime(services, api.httpClient);
  if (isSignedIn) await runtime.sessionManager.signIn({ idToken: 'id-token' });
  const view = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await advanceTime();
  await advanceTime();

  return {
    api,
    services,
    runtime,
    getPath: () => view.getPathnameWithParams(),
    /** Returns what the phone shows, unsynced changes included. */
    getRecords: (collection) => [
      ...runtime.sessionManager.store.getState().session.engine.getRecords()[collection].values(),
    ],
    setOnline: async (isOnline) => {
      api.isReachable = isOnline;
      act(() => services.connectivity.emitChange(isOnline));
      await advanceTime();
    },
    setAppState: async (status) => {
      act(() => [...appStateListeners].forEach((listener) => listener(status)));
      await advanceTime();
    },
  };
}
