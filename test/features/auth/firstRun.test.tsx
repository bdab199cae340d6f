import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { createTestRecords } from '../../support/factories';
import { createApiError } from '../../support/FakeApi';
import { advanceTime, fillField, pressControl, renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

const SIGN_IN_LABEL = 'Sign in or create an account';

function renderRefusedSignIn(status, code, path = '/') {
  const handlers = { 'POST /auth/session': () => Promise.reject(createApiError(status, code)) };
  return renderApp({ path, isSignedIn: false, handlers });
}

async function openLink(path) {
  act(() => router.navigate(path));
  await advanceTime();
}

describe('sign-in', () => {
  it('sends the region and language of the phone', async () => {
    const app = await renderApp({ isSignedIn: false });

    await pressControl(SIGN_IN_LABEL);

    expect(app.api.requests[0].body).toEqual({
      idToken: 'id-token',
      referralCode: null,
      timeZone: 'Europe/Paris',
      countryCode: 'FR',
      locale: 'en',
    });
  });

  it('shows the label of the identity provider', async () => {
    const services = createTestServices();
    services.identityProvider.buttonLabel = 'Continue with Agency ID';

    await renderApp({ isSignedIn: false, services });

    expect(screen.getByRole('button', { name: 'Continue with Agency ID' })).toBeOnTheScreen();
  });

  it('is busy while the identity provider is open', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.services.identityProvider.requestIdToken.mockReturnValue(new Promise(() => undefined));

    await pressControl(SIGN_IN_LABEL);

    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeBusy();
  });

  it('reports a cancellation', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.services.identityProvider.requestIdToken.mockResolvedValue(null);

    await pressControl(SIGN_IN_LABEL);

    expect(screen.getByText(/^Sign-in was cancelled/)).toBeOnTheScreen();
  });

  it('reports a failure of the identity provider', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.services.identityProvider.requestIdToken.mockRejectedValue(new Error('discovery failed'));

    await pressControl(SIGN_IN_LABEL);

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const app = await renderApp({ isSignedIn: false });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeDisabled();
  });

  it('explains an expired session', async () => {
    await renderApp({ handlers: { 'GET /sync': () => Promise.reject(createApiError(401, 'unauthorized')) } });

    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it('explains a deleted account', async () => {
    await renderRefusedSignIn(403, 'account_deleted');

    await pressControl(SIGN_IN_LABEL);

    expect(screen.getByText('This account has been deleted.')).toBeOnTheScreen();
  });
});

describe('referral code', () => {
  it('is sent without spaces and in upper case', async () => {
    const app = await renderApp({ isSignedIn: false });
    await pressControl('I have a referral code');
    await fillField('Referral code', 'k7qm 4xpd');

    await pressControl(SIGN_IN_LABEL);

    expect(app.api.requests[0].body.referralCode).toBe('K7QM4XPD');
  });

  it('shows a self-referral under the field', async () => {
    await renderRefusedSignIn(422, 'self_referral', '/invite/K7QM4XPD');

    await pressControl(SIGN_IN_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent('You cannot use your own referral code.');
  });

  it('fills the open sign-in screen from a link, without stacking a second one', async () => {
    await renderApp({ isSignedIn: false });

    await openLink('/invite/K7QM4XPD');

    expect(screen.getByLabelText('Referral code')).toHaveDisplayValue('K7QM4XPD');
    expect(router.canGoBack()).toBe(false);
  });

  it('is kept after the redirect of the identity provider', async () => {
    await renderApp({ isSignedIn: false, path: '/invite/K7QM4XPD' });

    await openLink('/sign-in?code=authorization-code');

    expect(screen.getByLabelText('Referral code')).toHaveDisplayValue('K7QM4XPD');
  });

  it('leads to Today when the link starts a signed-in app', async () => {
    const app = await renderApp({ path: '/invite/K7QM4XPD' });

    expect(app.getPath()).toBe('/');
  });

  it('leads to Today when a signed-in app is on another tab', async () => {
    const app = await renderApp({ path: '/network' });

    await openLink('/invite/K7QM4XPD');

    expect(app.getPath()).toBe('/');
  });
});

describe('onboarding', () => {
  function renderNameStep() {
    return renderApp({ records: createTestRecords({}, { displayName: '', onboardedAt: null }) });
  }

  async function renderTargetsStep() {
    const app = await renderNameStep();
    await fillField('Your name', 'Camille Aubert');
    await pressControl('Continue');
    return app;
  }

  it('requires a name', async () => {
    await renderNameStep();

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
  });

  it('updates the required sales while the target is typed', async () => {
    await renderTargetsStep();

    await fillField('Yearly commission target', '90k');

    expect(screen.getByText('18 sales, 1.5 a month')).toBeOnTheScreen();
  });

  it('refuses an average commission of zero', async () => {
    await renderTargetsStep();
    await fillField('Average commission per sale', '0');

    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter €1 or more.');
  });

  it('returns to the previous step on Android Back', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderTargetsStep();
    const [, handleBackPress] = addListenerSpy.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Camille Aubert');
  });

  it('advances one step on a double tap', async () => {
    const app = await renderTargetsStep();
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Continue' })));

    await pressControl('Skip for now');

    expect(app.getPath()).toBe('/onboarding');
  });

  it('saves the answers and opens Today', async () => {
    const app = await renderTargetsStep();
    await fillField('Yearly commission target', '90 000');
    await pressControl('Continue');

    await pressControl('Skip for now');

    expect(app.getPath()).toBe('/');
    expect(app.api.records.profile).toMatchObject({
      displayName: 'Camille Aubert',
      yearlyTarget: 90_000,
      onboardedAt: expect.stringMatching(/^2027-01-08/),
    });
  });

  it('enables crash reports only after the opt-in', async () => {
    const { runtime } = await renderTargetsStep();
    await pressControl('Continue');
    expect(runtime.settingsStore.getState().settings.crashReportsEnabled).toBe(false);

    fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', true);

    expect(runtime.settingsStore.getState().settings.crashReportsEnabled).toBe(true);
  });

  it('is skipped for an onboarded agent', async () => {
    const app = await renderApp({ path: '/onboarding' });

    expect(app.getPath()).toBe('/');
  });
});
