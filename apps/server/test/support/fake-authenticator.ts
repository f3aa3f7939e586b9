import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import type { SignIn } from '@kievit/domain';
import type {
  AuthenticationOptions,
  Passkey,
  PasskeyAssertion,
  PasskeyRegistration,
  RegistrationOptions,
} from '@kievit/domain/passkeys';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';
import type { Account, ApiClient } from '../../../../test/support/api-client.ts';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };

/** A software WebAuthn client and authenticator with one ES256 credential. Tests change its public fields. */
export class FakeAuthenticator {
  origin = 'https://localhost';
  aaguid = '00000000-0000-0000-0000-000000000000';
  attestationFormat = 'none';
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  isUserVerified = true;
  /** Synced passkeys always report 0. */
  signatureCount = 0;

  async createRegistration(account: Account): Promise<PasskeyRegistration> {
    const { challenge, rp } = await account.post<RegistrationOptions>('/me/passkeys/options');
    const authenticatorData = Buffer.concat([
      this.encodeAuthenticatorData(rp.id, FLAGS.attestedCredentialData),
      this.encodeCredentialData(),
    ]);
    const attestationObject = isoCBOR.encode(
      new Map<string, string | Uint8Array | Map<string, string>>([
        ['fmt', this.attestationFormat],
        ['attStmt', new Map<string, string>()],
        ['authData', authenticatorData],
      ]),
    );
    const response = {
      clientDataJSON: this.encodeClientData('webauthn.create', challenge).toString('base64url'),
      attestationObject: Buffer.from(attestationObject).toString('base64url'),
    };
    return { challenge, credential: { id: this.credentialId.toString('base64url'), response } };
  }

  async createAssertion(api: ApiClient): Promise<PasskeyAssertion> {
    return this.signChallenge(await api.post<AuthenticationOptions>('/auth/passkey/request'));
  }

  signChallenge({ challenge, rpId }: Pick<AuthenticationOptions, 'challenge' | 'rpId'>): PasskeyAssertion {
    const clientData = this.encodeClientData('webauthn.get', challenge);
    const authenticatorData = this.encodeAuthenticatorData(rpId);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
    const response = {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, this.keyPair.privateKey).toString('base64url'),
    };
    return { challenge, credential: { id: this.credentialId.toString('base64url'), response } };
  }

  async registerPasskey(account: Account): Promise<Passkey> {
    return account.post<Passkey>('/me/passkeys', await this.createRegistration(account));
  }

  async startSession(api: ApiClient): Promise<SignIn> {
    return api.post<SignIn>('/auth/passkey/verify', await this.createAssertion(api));
  }

  private encodeClientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  /** Layout: SHA-256 of `rpId` (32 bytes), flags (1), signature count (4). */
  private encodeAuthenticatorData(rpId: string, extraFlags = 0): Buffer {
    const flagsAndCount = Buffer.alloc(5);
    flagsAndCount.writeUInt8(FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags);
    flagsAndCount.writeUInt32BE(this.signatureCount, 1);
    return Buffer.concat([hash('sha256', rpId, 'buffer'), flagsAndCount]);
  }

  /** Layout: AAGUID (16 bytes), credential ID length (2), credential ID, COSE public key. */
  private encodeCredentialData(): Buffer {
    const idLength = Buffer.alloc(2);
    idLength.writeUInt16BE(this.credentialId.length);
    const { x = '', y = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    const publicKey = new Map<number, number | Uint8Array>([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x, 'base64url')],
      [cose.COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]);
    const aaguid = Buffer.from(this.aaguid.replaceAll('-', ''), 'hex');
    return Buffer.concat([aaguid, idLength, this.credentialId, isoCBOR.encode(publicKey)]);
  }
}
