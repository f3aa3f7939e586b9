import { defineTexts } from './define-texts';

export const signIn = defineTexts({
  en: {
    tagline: 'See more birds, together',
    email: {
      label: 'E-mail address',
      placeholder: 'you@example.com',
      invalid: 'Enter a complete e-mail address.',
      submit: 'Send me a code',
      hint: 'New here? The same code makes your account.',
    },
    code: {
      label: 'Six-digit code',
      sentTo: 'We sent a code to {{email}}.',
      invalid: 'A code has six digits.',
      submit: 'Sign in',
      resend: 'Send a new code',
      resent: 'A new code is on its way.',
      otherAddress: 'Change address',
    },
    errors: {
      wrong_code: 'That code is wrong or has expired.',
      too_many_codes: 'Too many codes were asked for this address. Try again later.',
      mail_unavailable: 'We could not mail the code. Check the address and try again.',
    },
    privacy: 'Privacy',
    terms: 'Terms',
    name: {
      title: 'What shall we call you?',
      text: 'Friends find you by this name. It also appears with the sightings that you share.',
      label: 'Display name',
      invalid: 'Use 2 to 30 characters.',
      submit: 'Continue',
      otherAccount: 'Use another account',
    },
    location: {
      title: 'Which birds are near you?',
      radar: 'The radar shows rare birds and your wish birds around you.',
      logging: 'A sighting gets its place by itself, so logging takes two taps.',
      privacy: 'Kievit only looks while it is open. Others see a place only with a sighting that you share.',
      allow: 'Allow location',
      skip: 'Not now',
    },
  },
  nl: {
    tagline: 'Samen meer vogels zien',
    email: {
      label: 'E-mailadres',
      placeholder: 'jij@voorbeeld.nl',
      invalid: 'Vul een volledig e-mailadres in.',
      submit: 'Stuur mij een code',
      hint: 'Nieuw hier? Met dezelfde code maak je je account.',
    },
    code: {
      label: 'Code van zes cijfers',
      sentTo: 'We hebben een code gestuurd naar {{email}}.',
      invalid: 'Een code heeft zes cijfers.',
      submit: 'Inloggen',
      resend: 'Nieuwe code',
      resent: 'Er is een nieuwe code onderweg.',
      otherAddress: 'Ander adres',
    },
    errors: {
      wrong_code: 'Die code klopt niet of is verlopen.',
      too_many_codes: 'Er zijn te veel codes aangevraagd voor dit adres. Probeer het later opnieuw.',
      mail_unavailable: 'We konden de code niet mailen. Controleer het adres en probeer het opnieuw.',
    },
    privacy: 'Privacy',
    terms: 'Voorwaarden',
    name: {
      title: 'Hoe mogen we je noemen?',
      text: 'Vrienden vinden je met deze naam. Hij staat ook bij de waarnemingen die je deelt.',
      label: 'Je naam',
      invalid: 'Gebruik 2 tot 30 tekens.',
      submit: 'Verder',
      otherAccount: 'Ander account gebruiken',
    },
    location: {
      title: 'Welke vogels zitten bij jou?',
      radar: 'De radar toont zeldzame vogels en je wensvogels om je heen.',
      logging: 'Een waarneming krijgt vanzelf haar plek, dus invoeren kost twee tikken.',
      privacy:
        'Kievit kijkt alleen als de app open is. Anderen zien een plek alleen bij een waarneming die je deelt.',
      allow: 'Locatie toestaan',
      skip: 'Niet nu',
    },
  },
});
