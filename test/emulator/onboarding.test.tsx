import { act, screen } from '@testing-library/react-native';

import { createCredentials, onboardUser, startPhone } from '../support/phone';
import { fillField, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';

async function submitCredentials({ email, password }, buttonName) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl(buttonName);
}

async function signUp() {
  const app = await renderApp({ isSignedOut: true });
  await pressControl('Create an account');
  await submitCredentials(createCredentials(), 'Create account');
  await screen.findByRole('heading', { name: 'Your data, your call' });
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('shows both consent switches off after sign-up', async () => {
  await signUp();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

it('stores the selected consent and continues to pairing', async () => {
  const { services } = await signUp();

  await pressControl('Store health data', 'switch');
  await pressControl('Continue');

  await screen.findByRole('button', { name: 'Not now' });
  expect(services.session.getState().userServices.consent.state.getState().consent).toMatchObject({
    storeHealthData: true,
    aiInsights: false,
  });
});

it('keeps the consent form when a refresh fails', async () => {
  const { services, controls } = await signUp();

  await act(async () => {
    controls.setOnline(false);
    await services.session.getState().userServices.consent.refresh();
  });

  expect(screen.getByRole('switch', { name: 'Store health data' })).toBeOnTheScreen();
});

it('closes the privacy policy when the consent is saved beneath it', async () => {
  const { services } = await signUp();
  const { consent } = services.session.getState().userServices;
  await pressControl('Privacy policy', 'link');

  await act(() => consent.save({ storeHealthData: false, aiInsights: false }));

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

it('skips the consent screen for an account that has answered it', async () => {
  const { credentials } = await onboardUser((await startPhone()).services);
  await renderApp({ isSignedOut: true });

  await submitCredentials(
    { ...credentials, email: ` ${credentials.email.toUpperCase()} ` },
    'Sign in',
  );

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

it('shows a refused sign-in on the form', async () => {
  await renderApp({ isSignedOut: true });

  await submitCredentials(createCredentials(), 'Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That email and password don’t match.',
  );
});

it('offers a retry when sign-in takes 15 seconds', async () => {
  const { controls } = await renderApp({ isSignedOut: true });
  const response = Promise.withResolvers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(response.promise);
  await submitCredentials(createCredentials(), 'Sign in');
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await act(() => controls.clock.advance(15_000));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  response.reject(new TypeError('fetch failed'));
});

it('copies the typed email to the password reset form', async () => {
  await renderApp({ isSignedOut: true });
  await fillField('Email', 'ana@example.com');

  await pressControl('Forgot your password?');

  await screen.findByRole('button', { name: 'Send reset link' });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

it('confirms a password reset for an unknown address', async () => {
  await renderApp({ isSignedOut: true });
  await pressControl('Forgot your password?');

  await fillField('Email', 'unknown@example.com');
  await pressControl('Send reset link');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});

it('keeps the session and the selected language after a restart', async () => {
  const app = await renderApp();
  await openTab('More');
  await pressControl('Language');
  await pressControl('Español', 'radio');

  await restartApp(app);

  expect(await screen.findByRole('tab', { name: 'Sueño' })).toBeOnTheScreen();
});
