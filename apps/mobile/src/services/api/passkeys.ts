import type { Page, SignIn } from '@kievit/domain';
import type {
  AuthenticationOptions,
  Passkey,
  PasskeyAssertion,
  PasskeyRegistration,
  RegistrationOptions,
} from '@kievit/domain/passkeys';
import { api } from './client';

export const fetchPasskeys = async () => (await api.get<Page<Passkey>>('/me/passkeys')).items;
export const deletePasskey = (id: string) => api.delete(`/me/passkeys/${id}`);

export const requestRegistrationOptions = () => api.post<RegistrationOptions>('/me/passkeys/options');
export const submitRegistration = (registration: PasskeyRegistration) =>
  api.post<Passkey>('/me/passkeys', registration);

export const requestAuthenticationOptions = () => api.post<AuthenticationOptions>('/auth/passkey/request');
export const submitAssertion = (assertion: PasskeyAssertion) =>
  api.post<SignIn>('/auth/passkey/verify', assertion);
