import { randomBytes } from 'node:crypto';
import type { Page } from '@kievit/domain';
import { MAX_PASSKEYS_PER_USER, type Passkey, type RegistrationOptions } from '@kievit/domain/passkeys';
import { describe, expect, it } from 'vitest';
import { PasskeyChallengeEntity } from '../src/passkeys/passkey-challenge.entity.ts';
import { CHALLENGE_TTL_MS } from '../src/passkeys/passkey-challenges.service.ts';
import { FakeAuthenticator } from './support/fake-authenticator.ts';
import { ApiClient, startTestServer, type Account } from './support/index.ts';

// 32 bytes of 0xFB. Their base64url form differs from base64 in both its alphabet and its padding.
const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const { api, clock, database, jobs, startAnother } = await startTestServer({
  ANDROID_CERT_FINGERPRINTS: ANDROID_FINGERPRINT,
});

const listPasskeys = async (account: Account) => (await account.get<Page<Passkey>>('/me/passkeys')).items;
const submitRegistration = (account: Account, body: unknown) => account.refusal('POST', '/me/passkeys', body);
const submitAssertion = (body: unknown, client = api) => client.refusal('POST', '/auth/passkey/verify', body);

async function createAccountWithPasskey() {
  const account = await api.signUp();
  const authenticator = new FakeAuthenticator();
  return { account, authenticator, passkey: await authenticator.registerPasskey(account) };
}

describe('registration', () => {
  it('lists a new passkey as unused', async () => {
    const { account, passkey } = await createAccountWithPasskey();
    expect(await listPasskeys(account)).toEqual([{ ...passkey, providerName: null, lastUsedAt: null }]);
  });

  it('names the credential manager of a known AAGUID', async () => {
    const authenticator = new FakeAuthenticator();
    authenticator.aaguid = 'bada5566-a7aa-401f-bd96-45619a55120d';
    expect(await authenticator.registerPasskey(await api.signUp())).toMatchObject({
      providerName: '1Password',
    });
  });

  it('excludes the credentials that the account already has', async () => {
    const { account, authenticator } = await createAccountWithPasskey();
    expect(await account.post('/me/passkeys/options')).toMatchObject({
      excludeCredentials: [{ id: authenticator.credentialId.toString('base64url'), type: 'public-key' }],
    });
  });

  it('accepts the null optional fields of the native modules', async () => {
    const account = await api.signUp();
    const { challenge, credential } = await new FakeAuthenticator().createRegistration(account);
    const response = { ...credential.response, transports: null };
    const nativeCredential = { ...credential, response, clientExtensionResults: null };
    expect(await submitRegistration(account, { challenge, credential: nativeCredential })).toEqual({
      status: 201,
    });
  });

  it.each([
    { expectedMessage: 'origin', fields: { origin: 'https://other.example' } },
    { expectedMessage: 'User verification', fields: { isUserVerified: false } },
    { expectedMessage: 'attestation format', fields: { attestationFormat: 'android-key' } },
    { expectedMessage: 'exceeds 1023 bytes', fields: { credentialId: randomBytes(1024) } },
  ])('rejects an invalid credential: $expectedMessage', async ({ expectedMessage, fields }) => {
    const account = await api.signUp();
    const authenticator = new FakeAuthenticator();
    Object.assign(authenticator, fields);
    const response = await submitRegistration(account, await authenticator.createRegistration(account));
    expect(response).toMatchObject({ status: 400, code: 'invalid_passkey' });
    expect(response.message).toContain(expectedMessage);
  });

  it('rejects an attestationObject that is not CBOR', async () => {
    const account = await api.signUp();
    const registration = await new FakeAuthenticator().createRegistration(account);
    registration.credential.response.attestationObject = 'AAAA';
    expect(await submitRegistration(account, registration)).toMatchObject({
      status: 400,
      code: 'invalid_passkey',
    });
  });

  it('rejects a challenge that was issued to another account', async () => {
    const registration = await new FakeAuthenticator().createRegistration(await api.signUp());
    expect(await submitRegistration(await api.signUp(), registration)).toMatchObject({
      code: 'invalid_challenge',
    });
  });

  it('rejects a credential that another account has registered', async () => {
    const { authenticator } = await createAccountWithPasskey();
    const otherAccount = await api.signUp();
    const registration = await authenticator.createRegistration(otherAccount);
    expect(await submitRegistration(otherAccount, registration)).toMatchObject({
      status: 409,
      code: 'passkey_exists',
    });
  });

  it('issues no options once the account has the maximum number of passkeys', async () => {
    const account = await api.signUp();
    for (let index = 0; index < MAX_PASSKEYS_PER_USER; index++)
      await new FakeAuthenticator().registerPasskey(account);
    expect(await account.refusal('POST', '/me/passkeys/options')).toMatchObject({
      status: 409,
      code: 'too_many_passkeys',
    });
  });

  it('requires a session', async () => {
    expect(await api.refusal('POST', '/me/passkeys/options')).toMatchObject({ status: 401 });
  });
});

describe('sign-in', () => {
  it.each([
    { platform: 'iOS', origin: 'https://localhost' },
    { platform: 'Android', origin: ANDROID_ORIGIN },
  ])('returns a working token for the $platform origin', async ({ origin }) => {
    const { account, authenticator } = await createAccountWithPasskey();
    authenticator.origin = origin;
    const { token } = await authenticator.startSession(api);
    expect(await new ApiClient(api.url, token).get('/me')).toMatchObject({ id: account.id });
  });

  it('sets lastUsedAt', async () => {
    const { account, authenticator } = await createAccountWithPasskey();
    await authenticator.startSession(api);
    expect((await listPasskeys(account))[0]?.lastUsedAt).toBeTypeOf('string');
  });

  it('accepts a signature count that stays 0', async () => {
    const { authenticator } = await createAccountWithPasskey();
    await authenticator.startSession(api);
    expect(await submitAssertion(await authenticator.createAssertion(api))).toEqual({ status: 200 });
  });

  it('rejects a non-zero signature count that did not increase', async () => {
    const { authenticator } = await createAccountWithPasskey();
    authenticator.signatureCount = 2 ** 32 - 1;
    await authenticator.startSession(api);
    expect(await submitAssertion(await authenticator.createAssertion(api))).toMatchObject({
      code: 'invalid_passkey',
    });
  });

  it.each([
    { name: 'another private key', fields: { keyPair: new FakeAuthenticator().keyPair } },
    { name: 'another signing certificate', fields: { origin: `android:apk-key-hash:${'A'.repeat(43)}` } },
    { name: 'no user verification', fields: { isUserVerified: false } },
  ])('rejects an assertion with $name', async ({ fields }) => {
    const { authenticator } = await createAccountWithPasskey();
    Object.assign(authenticator, fields);
    expect(await submitAssertion(await authenticator.createAssertion(api))).toMatchObject({
      status: 400,
      code: 'invalid_passkey',
    });
  });
});

describe('challenges', () => {
  it('accepts a challenge once when two servers receive it concurrently', async () => {
    const { authenticator } = await createAccountWithPasskey();
    const secondServer = await startAnother();
    const assertion = await authenticator.createAssertion(api);
    const responses = await Promise.all([
      submitAssertion(assertion),
      submitAssertion(assertion, secondServer.api),
    ]);
    await secondServer.stop();
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('rejects an expired challenge', async () => {
    const { authenticator } = await createAccountWithPasskey();
    const assertion = await authenticator.createAssertion(api);
    clock.advance(CHALLENGE_TTL_MS);
    expect(await submitAssertion(assertion)).toMatchObject({ status: 400, code: 'invalid_challenge' });
  });

  it('rejects a registration challenge for sign-in', async () => {
    const { account, authenticator } = await createAccountWithPasskey();
    const { challenge, rp } = await account.post<RegistrationOptions>('/me/passkeys/options');
    const assertion = authenticator.signChallenge({ challenge, rpId: rp.id });
    expect(await submitAssertion(assertion)).toMatchObject({ code: 'invalid_challenge' });
  });

  it('deletes only expired challenges in the cleanup job', async () => {
    await api.post('/auth/passkey/request');
    clock.advance(CHALLENGE_TTL_MS);
    await api.post('/auth/passkey/request');
    await jobs.perform('delete-expired-passkey-challenges');
    expect(await database.manager.count(PasskeyChallengeEntity)).toBe(1);
  });
});

describe('removal', () => {
  it('rejects sign-in with a removed passkey', async () => {
    const { account, authenticator, passkey } = await createAccountWithPasskey();
    await account.delete(`/me/passkeys/${passkey.id}`);
    expect(await submitAssertion(await authenticator.createAssertion(api))).toMatchObject({
      status: 400,
      code: 'unknown_passkey',
    });
  });

  it("returns 404 for another account's passkey and keeps it", async () => {
    const { account, passkey } = await createAccountWithPasskey();
    const otherAccount = await api.signUp();
    expect(await otherAccount.refusal('DELETE', `/me/passkeys/${passkey.id}`)).toMatchObject({ status: 404 });
    expect(await listPasskeys(account)).toHaveLength(1);
  });
});
