// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LANGUAGES } from '@kievit/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { alerts } from './alerts';
import { common } from './common';
import { cups } from './cups';
import { exports } from './exports';
import { feed } from './feed';
import { guide } from './guide';
import { identify } from './identify';
import { imports } from './imports';
import { inbox } from './inbox';
import { log } from './log';
import { map } from './map';
import { me } from './me';
import { passkeys } from './passkeys';
import { people } from './people';
import { photos } from './photos';
import { radar } from './radar';
import { reactions } from './reactions';
import { safety } from './safety';
import { sighting } from './sighting';
import { signIn } from './sign-in';
import { species } from './species';

const NAMESPACES = {
  alerts,
  common,
  cups,
  exports,
  feed,
  guide,
  identify,
  imports,
  inbox,
  log,
  map,
  me,
  passkeys,
  people,
  photos,
  radar,
  reactions,
  safety,
  sighting,
  signIn,
  species,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      Object.fromEntries(Object.entries(NAMESPACES).map(([name, texts]) => [name, texts[language]])),
    ]),
  ),
  lng: 'nl',
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text, never markup.
  interpolation: { escapeValue: false },
});
