import { fireEvent, screen } from 'expo-router/testing-library';
import { fakeServer } from '../support/fake-server';
import { ANNA, openApp } from '../support/open-app';

it('keeps the address when the server is unreachable, and goes on to the name once signed in', async () => {
  await openApp('/', { user: null });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), ' Anna@Kievit.example');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(/Anna@Kievit/);

  fakeServer.routes = {
    'POST /auth/code/request': null,
    'POST /auth/code/verify': { token: 'token', user: { ...ANNA, displayName: null, language: 'nl' } },
  };
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');
  expect(await screen.findByText('Hoe mogen we je noemen?')).toBeOnTheScreen();
  expect(fakeServer.requests.at(-1)?.body).toEqual({ email: ANNA.email, code: '123456', language: 'en' });
});
