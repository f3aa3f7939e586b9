import type { Language, User } from '@kievit/domain';
import { requestCode, verifyCode } from '@/services/api/auth';
import { api } from '@/services/api/client';
import { noteLocationExplained } from '@/services/session';
import { deviceKey, storeEssential } from '@/services/storage';
import { tokenStore } from '../parts/token-store';

export interface DemoLogin {
  email: string;
  displayName: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function fetchDemoLogins(): Promise<DemoLogin[]> {
  return (await api.get<{ items: DemoLogin[] }>('/dev/logins')).items;
}

/** Returns the mail sent to `recipient`, or to anyone, newest first. */
export async function fetchMail(recipient?: string): Promise<Mail[]> {
  return (await api.get<{ items: Mail[] }>('/dev/mail', { to: recipient })).items;
}

export function extractCode(mail: Mail): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

/** Signs in through the real code flow, sets the account's `language` and stores the session for the app. */
export async function storeDemoSession(email: string, language: Language): Promise<void> {
  await requestCode({ email, language });
  const [mail] = await fetchMail(email);
  const code = mail && extractCode(mail);
  if (!code) throw new Error('GET /dev/mail returned no sign-in code');

  const { token } = await verifyCode({ email, code, language });
  const user = await api.patch<User>('/me', { language }, { headers: { Authorization: `Bearer ${token}` } });
  await tokenStore.write(token);
  await storeEssential(deviceKey('user'), user);
  await noteLocationExplained();
}
