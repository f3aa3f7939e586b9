import { passkeyAssertionSchema, passkeyRegistrationSchema, type Passkey } from '@kievit/domain/passkeys';
import * as Passkeys from 'react-native-passkeys';
import {
  requestAuthenticationOptions,
  requestRegistrationOptions,
  submitAssertion,
  submitRegistration,
} from './api/passkeys';
import { startSession } from './session';

/** False before Android 9. */
export const canUsePasskeys = () => Passkeys.isSupported();

export async function registerPasskey(): Promise<Passkey> {
  const options = await requestRegistrationOptions();
  const credential = await Passkeys.create(options);
  return submitRegistration(passkeyRegistrationSchema.parse({ challenge: options.challenge, credential }));
}

export async function signInWithPasskey(): Promise<void> {
  const options = await requestAuthenticationOptions();
  const credential = await Passkeys.get(options);
  const assertion = passkeyAssertionSchema.parse({ challenge: options.challenge, credential });
  await startSession(await submitAssertion(assertion));
}
