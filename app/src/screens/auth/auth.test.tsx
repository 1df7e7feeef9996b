import { act, screen } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { buildErrorReply, NETWORK_FAILURE } from '../../../test-support/fakeServer';
import { fillField, pressButton, pressElement, renderApp } from '../../../test-support/renderApp';

const NEW_ACCOUNT = { ...VIEWER, displayName: '', city: '', roles: ['client'], isOnboarded: false };

async function requestCode(routes = {}) {
  const app = await renderApp({
    account: null,
    routes: { 'POST /auth/code': { resendAfterSeconds: 60 }, 'GET /me': NEW_ACCOUNT, ...routes },
  });
  await fillField('Email', 'maria@example.com');
  await pressButton('Get a sign-in code');
  return app;
}

describe('welcome', () => {
  test('shows a rejected address under the field', async () => {
    await requestCode({
      'POST /auth/code': buildErrorReply(422, {
        code: 'invalid_input',
        fields: { email: 'Check it.' },
      }),
    });

    expect(screen.getByText('Check it.')).toBeOnTheScreen();
  });

  test('shows the offline toast if the server is unreachable', async () => {
    await requestCode({ 'POST /auth/code': NETWORK_FAILURE });

    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
  });

  test('switches the language before sign-in', async () => {
    await renderApp({ account: null });

    await pressButton('EN');
    await pressElement('radio', 'Українська');

    expect(screen.getByRole('button', { name: 'Отримати код для входу' })).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  test('submits the digits of a pasted code', async () => {
    const { server } = await requestCode();

    await fillField('Sign-in code', '482 907');

    expect(server.getRequests('POST /auth/verify')[0].body.code).toBe('482907');
  });

  test('shows a wrong code inline', async () => {
    await requestCode({
      'POST /auth/verify': buildErrorReply(400, {
        code: 'code_incorrect',
        message: '4 attempts left.',
      }),
    });

    await fillField('Sign-in code', '111111');

    expect(screen.getByText('4 attempts left.')).toBeOnTheScreen();
  });

  test('leads a new user to onboarding', async () => {
    await requestCode({ 'POST /auth/verify': { token: 'token', user: NEW_ACCOUNT } });

    await fillField('Sign-in code', '482907');

    expect(await screen.findByText('Tell us about yourself')).toBeOnTheScreen();
  });

  test('resends the code after the countdown', async () => {
    const { server } = await requestCode();
    await act(() => jest.advanceTimersByTime(60_000));

    await pressButton('Send a new code');

    expect(server.getRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('onboarding', () => {
  test('requires a city', async () => {
    await renderApp({ account: NEW_ACCOUNT });

    await pressButton('Continue');

    expect(screen.getByText('Choose a city.')).toBeOnTheScreen();
  });

  test('saves the name, city and roles', async () => {
    const { server } = await renderApp({ account: NEW_ACCOUNT });

    await fillField('Name', 'Maria H.');
    await pressButton('City: Choose');
    await fillField('City or village', 'kiev');
    await pressButton('Kyiv');
    await pressButton('Continue');
    await pressElement('checkbox', /Offer services/);
    await pressButton('Continue');
    await pressButton('Not now');

    expect(server.getRequests('PATCH /me')[0].body).toEqual({
      displayName: 'Maria H.',
      city: 'Київ',
      roles: ['client', 'performer'],
    });
  });
});
