import {
  authenticationOptionsSchema,
  registrationOptionsSchema,
  type AuthenticationOptions,
  type PasskeyAssertion,
  type PasskeyRegistration,
  type RegistrationOptions,
} from '@kievit/domain/passkeys';
import type { User } from '@kievit/domain';
import { Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { invalid } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { CHALLENGE_TTL_MS } from './passkey-challenges.service.ts';
import type { PasskeyEntity } from './passkey.entity.ts';

type VerifiedCredential = Pick<PasskeyEntity, 'credentialId' | 'publicKey' | 'signatureCount' | 'aaguid'>;

/** WebAuthn's limit. SimpleWebAuthn does not enforce it. */
const MAX_CREDENTIAL_ID_BYTES = 1023;

/** An Android app's origin is the base64url SHA-256 hash of its signing certificate. */
const getAndroidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Adds the fields that SimpleWebAuthn requires and that carry no information. */
const addConstantFields = <Credential extends { id: string }>(credential: Credential) => ({
  ...credential,
  rawId: credential.id,
  type: 'public-key' as const,
  clientExtensionResults: {},
});

/**
 * With `attestation: 'none'`, a client sends format `none` or packed self-attestation. Any other
 * statement has certificates, whose client-chosen revocation URLs SimpleWebAuthn would fetch.
 */
function assertNoAttestationCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttestation = format === 'packed' && !attestation.get('attStmt').get('x5c');
  if (format !== 'none' && !isSelfAttestation) {
    throw new Error(`Unexpected attestation format "${format}", expected "none" or self-attestation`);
  }
}

const createVerificationError = (cause: unknown) =>
  invalid('invalid_passkey', `credential failed verification. ${String(cause)}`);

/** The WebAuthn relying party: the host of `PUBLIC_URL`. It is the only caller of SimpleWebAuthn. */
@Injectable()
export class RelyingParty {
  private readonly id: string;
  private readonly origins: string[];

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.id = new URL(settings.PUBLIC_URL).hostname;
    // An iOS app's origin is https://<relying party ID>, without the port that PUBLIC_URL may have.
    const iosOrigin = `https://${this.id}`;
    this.origins = [
      settings.PUBLIC_URL,
      iosOrigin,
      ...settings.ANDROID_CERT_FINGERPRINTS.map(getAndroidOrigin),
    ];
  }

  async createRegistrationOptions(
    user: User,
    existingPasskeys: PasskeyEntity[],
  ): Promise<RegistrationOptions> {
    const options = await generateRegistrationOptions({
      rpID: this.id,
      rpName: 'Kievit',
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.displayName ?? user.email,
      excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      attestationType: 'none',
      timeout: CHALLENGE_TTL_MS,
    });
    return registrationOptionsSchema.parse(options);
  }

  async createAuthenticationOptions(): Promise<AuthenticationOptions> {
    const options = await generateAuthenticationOptions({
      rpID: this.id,
      userVerification: 'required',
      timeout: CHALLENGE_TTL_MS,
    });
    return authenticationOptionsSchema.parse(options);
  }

  async verifyRegistration({ challenge, credential }: PasskeyRegistration): Promise<VerifiedCredential> {
    try {
      assertNoAttestationCertificates(credential.response.attestationObject);
      const { registrationInfo } = await verifyRegistrationResponse({
        response: addConstantFields(credential),
        ...this.getExpectedValues(challenge),
      });
      if (!registrationInfo) throw new Error('The attestation signature is invalid');
      const { id, publicKey, counter } = registrationInfo.credential;
      if (Buffer.byteLength(id, 'base64url') > MAX_CREDENTIAL_ID_BYTES) {
        throw new Error(`The credential ID exceeds ${MAX_CREDENTIAL_ID_BYTES} bytes`);
      }
      return {
        credentialId: id,
        publicKey: Buffer.from(publicKey),
        signatureCount: String(counter),
        aaguid: registrationInfo.aaguid,
      };
    } catch (error) {
      throw createVerificationError(error);
    }
  }

  /** Returns the authenticator's new signature count. */
  async verifyAssertion(
    { challenge, credential }: PasskeyAssertion,
    passkey: PasskeyEntity,
  ): Promise<string> {
    try {
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        response: addConstantFields(credential),
        credential: {
          id: passkey.credentialId,
          publicKey: new Uint8Array(passkey.publicKey),
          counter: Number(passkey.signatureCount),
        },
        ...this.getExpectedValues(challenge),
      });
      if (!verified) throw new Error('The signature does not match the public key');
      return String(authenticationInfo.newCounter);
    } catch (error) {
      throw createVerificationError(error);
    }
  }

  private getExpectedValues(challenge: string) {
    return {
      expectedChallenge: challenge,
      expectedOrigin: this.origins,
      expectedRPID: this.id,
      requireUserVerification: true,
    };
  }
}
