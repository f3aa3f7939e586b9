import { z } from 'zod';
import { idSchema, instantSchema } from '../contracts/common.ts';

export const MAX_PASSKEYS_PER_USER = 20;

const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/, 'Must be base64url');
const credentialTypeSchema = z.literal('public-key');

export const passkeySchema = z
  .object({
    id: idSchema,
    providerName: z.string().nullable().describe('The credential manager that stores it; null if unknown'),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Passkey' });
export type Passkey = z.infer<typeof passkeySchema>;

/** The subset of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that iOS and Android both read. */
export const registrationOptionsSchema = z
  .object({
    challenge: base64UrlSchema,
    rp: z.object({ id: z.string(), name: z.string() }),
    user: z.object({ id: base64UrlSchema, name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: base64UrlSchema })),
    authenticatorSelection: z.object({
      residentKey: z.literal('required'),
      requireResidentKey: z.literal(true),
      userVerification: z.literal('required'),
    }),
    attestation: z.literal('none'),
    timeout: z.int(),
  })
  .meta({ id: 'PasskeyRegistrationOptions' });
export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;

/** WebAuthn's `PublicKeyCredentialRequestOptionsJSON` without `allowCredentials`, so it identifies no account. */
export const authenticationOptionsSchema = z
  .object({
    challenge: base64UrlSchema,
    rpId: z.string(),
    userVerification: z.literal('required'),
    timeout: z.int(),
  })
  .meta({ id: 'PasskeyAuthenticationOptions' });
export type AuthenticationOptions = z.infer<typeof authenticationOptionsSchema>;

// The native modules return null for WebAuthn's optional fields, so only the verified fields are declared.
export const passkeyRegistrationSchema = z
  .object({
    challenge: base64UrlSchema,
    credential: z.object({
      id: base64UrlSchema,
      response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
    }),
  })
  .meta({ id: 'PasskeyRegistration' });
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

export const passkeyAssertionSchema = z
  .object({
    challenge: base64UrlSchema,
    credential: z.object({
      id: base64UrlSchema,
      response: z.object({
        clientDataJSON: base64UrlSchema,
        authenticatorData: base64UrlSchema,
        signature: base64UrlSchema,
      }),
    }),
  })
  .meta({ id: 'PasskeyAssertion' });
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;
