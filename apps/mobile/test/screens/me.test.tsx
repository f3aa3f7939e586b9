import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from 'expo-router/testing-library';
import * as Passkeys from 'react-native-passkeys';
import { documents } from '@/platform/native/documents';
import { accountKey } from '@/services/storage';
import { useSession } from '@/stores/session';
import { pressButton } from '../support/actions';
import { fakeServer, refusal, type FakeRoutes } from '../support/fake-server';
import { ANNA, openApp } from '../support/open-app';

describe('passkeys', () => {
  const SIGN_IN_LABEL = 'Sign in with a passkey';

  async function failSignInPrompt(message: string): Promise<void> {
    jest.mocked(Passkeys.get).mockReset().mockRejectedValue(new Error(message));
    await openApp('/', { user: null, routes: { 'POST /auth/passkey/request': { challenge: 'abc' } } });
    await pressButton(SIGN_IN_LABEL);
    await waitFor(() => expect(Passkeys.get).toHaveBeenCalled());
    await screen.findByRole('button', { name: SIGN_IN_LABEL, busy: false });
  }

  afterEach(() => {
    jest.mocked(Passkeys.isSupported).mockReturnValue(true);
  });

  it('submits a native credential without its null fields', async () => {
    const response = { clientDataJSON: 'e30', attestationObject: 'oA' };
    (Passkeys.create as jest.Mock).mockResolvedValue({
      id: 'AQID',
      response: { ...response, transports: null },
      clientExtensionResults: null,
    });
    await openApp('/settings/passkeys', {
      routes: {
        'GET /me/passkeys': { items: [] },
        'POST /me/passkeys/options': { challenge: 'abc' },
        'POST /me/passkeys': {},
      },
    });
    await pressButton('Add a passkey');
    await screen.findByText('Passkey added');
    const request = fakeServer.requests.find(({ route }) => route === 'POST /me/passkeys');
    expect(request?.body).toEqual({ challenge: 'abc', credential: { id: 'AQID', response } });
  });

  it('explains that the phone has no passkey', async () => {
    await failSignInPrompt('NoCredentials');
    expect(screen.getByRole('alert')).toHaveTextContent(/This phone has no passkey for Kievit/);
  });

  it('displays no error when the system prompt is cancelled', async () => {
    await failSignInPrompt('User cancelled the passkey interaction');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('hides passkey sign-in on an unsupported OS version', async () => {
    jest.mocked(Passkeys.isSupported).mockReturnValue(false);
    await openApp('/', { user: null });
    await screen.findByLabelText('E-mail address');
    expect(screen.queryByRole('button', { name: SIGN_IN_LABEL })).toBeNull();
  });
});

describe('account deletion', () => {
  const DRAFT_KEY = accountKey(ANNA.id, 'draft');

  async function confirmDeletion(routes: FakeRoutes): Promise<void> {
    await AsyncStorage.setItem(DRAFT_KEY, '"text"');
    await openApp('/settings/delete-account', { routes });
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('keeps the session and local data when the server is unreachable', async () => {
    await confirmDeletion({});
    await screen.findByText(/No connection to Kievit. Check/);
    expect(useSession.getState().token).not.toBeNull();
    expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toBeNull();
  });

  it('closes the confirmation dialog when the session ends', async () => {
    await openApp('/settings/delete-account');
    await pressButton('Delete my account');
    await screen.findByRole('button', { name: 'Delete for good' });
    act(() => useSession.setState({ token: null }));
    expect(screen.queryByRole('button', { name: 'Delete for good' })).toBeNull();
  });

  it('deletes cached export files', async () => {
    const deleteDownloads = jest.spyOn(documents, 'deleteDownloads');
    await confirmDeletion({ 'DELETE /me': ANNA });
    await screen.findByText('Your account has been deleted');
    expect(deleteDownloads).toHaveBeenCalledTimes(1);
  });

  it('wipes local data when a retry gets 401', async () => {
    await confirmDeletion({ 'DELETE /me': () => Promise.reject(refusal(401, 'signed_out')) });
    await screen.findByText(/You have been signed out/);
    expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
  });
});
