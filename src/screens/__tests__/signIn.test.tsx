import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../services/api/ApiError';
import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderWithApp';

const enterCode = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('6-digit code'), text));

async function openEmailScreen() {
  const device = await renderApp({ user: null });
  await pressButton('Sign in with e-mail');
  return device;
}

async function submitEmail(text = 'name@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
  await pressButton('Send code');
}

async function openCodeScreen() {
  const device = await openEmailScreen();
  await submitEmail();
  await screen.findByText('Check your inbox');
  return device;
}

describe('the e-mail step', () => {
  test('sends the address trimmed and in lower case', async () => {
    const { server } = await openEmailScreen();

    await submitEmail(' Name@Example.COM ');

    expect(await screen.findByText('name@example.com')).toBeOnTheScreen();
    expect(server.findRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'name@example.com' } },
    ]);
  });

  test('rejects an incomplete address without a request', async () => {
    const { server } = await openEmailScreen();

    await submitEmail('name@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/);
    expect(server.requests).toEqual([]);
  });

  test('shows the refusal of an address as an error of the field', async () => {
    const { server } = await openEmailScreen();
    server.faults.push(new ApiError(422, 'validation_failed', '', { email: 'value_error' }));

    await submitEmail('name..two@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an address like/);
  });

  test('can be retried after the server was unreachable', async () => {
    const { server } = await openEmailScreen();
    server.faults.push('lostRequest');
    await submitEmail();
    await screen.findByText(/can’t reach the server/);

    await pressButton('Try again');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('a pasted code is verified once and opens Trips', async () => {
    const { server } = await openCodeScreen();

    await enterCode(' 004 217\n');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(server.findRequests('POST /auth/verify')).toMatchObject([{ body: { code: '004217' } }]);
  });

  test('an incomplete code is not sent', async () => {
    const { server } = await openCodeScreen();

    await enterCode('004');
    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter all 6 digits/);
    expect(server.findRequests('POST /auth/verify')).toEqual([]);
  });

  test('a wrong code stays visible until Try again clears it', async () => {
    const { server } = await openCodeScreen();
    server.refuse('POST /auth/verify', 400, 'invalid_code');
    await enterCode('481926');
    await screen.findByText(/That code isn’t right/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('481926');

    await pressButton('Try again');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test.each(['code_expired', 'too_many_attempts'])(
    '%s offers a new code at once',
    async (errorCode) => {
      const { server } = await openCodeScreen();
      server.refuse('POST /auth/verify', 400, errorCode);
      await enterCode('481926');
      await screen.findByRole('alert');

      await pressButton('Send a new code');

      expect(await screen.findByText('We’ve sent you a new code')).toBeOnTheScreen();
      expect(server.findRequests('POST /auth/code')).toHaveLength(2);
    },
  );

  test('Try again sends the same code after the server was unreachable', async () => {
    const { server } = await openCodeScreen();
    server.faults.push('lostRequest');
    await enterCode('004217');
    await screen.findByText(/can’t reach the server/);

    await pressButton('Try again');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test('a new code can be requested after the countdown', async () => {
    await openCodeScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });
});

test('an expired session is explained, and its address is filled in', async () => {
  const { runtime } = await renderApp();

  await act(() => runtime.session.expire());
  expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  await pressButton('Sign in with e-mail');

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('traveller@example.com');
});
