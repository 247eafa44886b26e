import { screen } from '@testing-library/react-native';
import { addRig } from '../support/builders';
import { createFakeApiDevice, EMAIL, installFakeApi } from '../support/fakeApiDevices';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const CODE_LABEL = '6-digit code';

async function openEmailScreen(options) {
  const api = installFakeApi();
  const app = await renderApp({ device: createFakeApiDevice(), isPremium: true, ...options });
  await app.openScreen('SyncEmail');
  return { ...app, api };
}

async function submitEmail(email = EMAIL) {
  await enterText('Email address', email);
  await pressButton('Send code');
}

async function openCodeScreen(options) {
  const app = await openEmailScreen(options);
  await submitEmail();
  await screen.findByText('Check your email');
  return app;
}

test('an incomplete address shows a message', async () => {
  await openEmailScreen();
  await submitEmail('angler@example');
  expect(await screen.findByRole('alert')).toHaveTextContent(/such as name@example.com/);
});

test('offline, the address stays and a message names the cause', async () => {
  const { device } = await openEmailScreen();
  device.adapters.network.setOnline(false);
  await submitEmail();
  expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test.each([
  ['rate_limited', /Wait 2 minutes/],
  ['internal_error', /server has a problem/],
  ['no_response', /took too long/],
])('a code request that fails with %s shows the cause', async (failure, expectedMessage) => {
  const { api } = await openEmailScreen();
  api.setFailure('POST /auth/email/request', failure);
  await submitEmail();
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a pasted email text signs in and uploads the notebook', async () => {
  const { api, seeded } = await openCodeScreen({ seed: addRig });
  await enterText(CODE_LABEL, 'Your Retie sign-in code is 123 456. Enter it within 10 minutes.');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(api.account.pullRecords().records).toMatchObject([{ id: seeded.id }]);
});

test('Back after signing in skips the sign-in screens', async () => {
  const { api } = await openCodeScreen();
  await enterText(CODE_LABEL, api.code);
  await screen.findByText('Up to date');
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Rigs' })).toBeOnTheScreen();
});

test('an incomplete code shows a message', async () => {
  await openCodeScreen();
  await enterText(CODE_LABEL, '123');
  await pressButton('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/6 digits/);
});

test('an incorrect code shows a message, and the correct one still signs in', async () => {
  const { api } = await openCodeScreen();
  await enterText(CODE_LABEL, '999999');
  expect(await screen.findByRole('alert')).toHaveTextContent(/code is not right/);
  await enterText(CODE_LABEL, api.code);
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('an expired code asks for a new one', async () => {
  const { api } = await openCodeScreen();
  api.setFailure('POST /auth/email/verify', 'code_expired');
  await enterText(CODE_LABEL, api.code);
  expect(await screen.findByRole('alert')).toHaveTextContent(/Ask for a new one/);
});

test('after a timeout, Sign in sends the same code again', async () => {
  const { api } = await openCodeScreen();
  api.setFailure('POST /auth/email/verify', 'no_response');
  await enterText(CODE_LABEL, api.code);
  await screen.findByRole('alert');
  api.setFailure('POST /auth/email/verify', null);
  await pressButton('Sign in');
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a new code can be requested once every 60 seconds', async () => {
  const { device } = await openCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  device.adapters.clock.advanceTime(60000);
  await pressButton('Send a new code');
  expect(await screen.findByText(/New code sent/)).toBeOnTheScreen();
  expect(await screen.findByText('Send a new code in 60 s')).toBeOnTheScreen();
});

test('Change email address returns to the typed address', async () => {
  await openCodeScreen();
  await pressButton('Change email address');
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});
