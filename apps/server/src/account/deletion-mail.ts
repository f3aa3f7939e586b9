import { SIGN_IN_CODE_MINUTES, type Language } from '@kievit/domain';
import type { CodeMail } from '../auth/code-mail.ts';

export const DELETION_MAIL: Record<Language, CodeMail> = {
  nl: (code) => ({
    subject: `${code} is de code om je Kievit-account te verwijderen`,
    text:
      `Met code ${code} verwijder je je Kievit-account, met al je waarnemingen en foto's. ` +
      'Dat kun je niet ongedaan maken.\n\n' +
      `De code werkt één keer en is ${SIGN_IN_CODE_MINUTES} minuten geldig. Geef hem aan niemand.\n` +
      'Wil je je account houden? Dan hoef je niets te doen.',
  }),
  en: (code) => ({
    subject: `${code} is the code to delete your Kievit account`,
    text:
      `Code ${code} deletes your Kievit account, with all your sightings and photos. ` +
      'That cannot be undone.\n\n' +
      `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes. Share it with nobody.\n` +
      'If you want to keep your account, you can ignore this message.',
  }),
};
