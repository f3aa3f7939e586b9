import { SIGN_IN_CODE_MINUTES, type Language } from '@kievit/domain';
import type { Mail } from '../mail/mailer.ts';

export type CodeMail = (code: string) => Omit<Mail, 'to'>;

export const SIGN_IN_MAIL: Record<Language, CodeMail> = {
  nl: (code) => ({
    subject: `${code} is je inlogcode voor Kievit`,
    text:
      `Je inlogcode voor Kievit is ${code}.\n\n` +
      `De code werkt één keer en is ${SIGN_IN_CODE_MINUTES} minuten geldig. Geef hem aan niemand.\n` +
      'Heb je geen code aangevraagd? Dan hoef je niets te doen.',
  }),
  en: (code) => ({
    subject: `${code} is your Kievit sign-in code`,
    text:
      `Your Kievit sign-in code is ${code}.\n\n` +
      `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes. Share it with nobody.\n` +
      'If you did not ask for a code, you can ignore this message.',
  }),
};
