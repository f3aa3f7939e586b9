import { defineTexts } from './define-texts';

export const passkeys = defineTexts({
  en: {
    title: 'Passkeys',
    signIn: 'Sign in with a passkey',
    add: 'Add a passkey',
    added: 'Passkey added',
    emptyTitle: 'Sign in without a code',
    explanation:
      'With a passkey you sign in with your face, fingerprint or screen lock. Mailed codes keep working too.',
    name: 'Passkey',
    nameWithProvider: 'Passkey in {{provider}}',
    addedOn: 'Added {{date}} at {{time}}',
    lastUsed: 'Last used {{age}}',
    neverUsed: 'Not used yet',
    remove: 'Remove',
    removeLabel: 'Remove {{name}}',
    removeTitle: 'Remove this passkey?',
    removeText: 'It will no longer sign you in. You can then delete it from your password manager too.',
    removed: 'Passkey removed',
    promptErrors: {
      alreadyRegistered: 'This phone already has a passkey for your account.',
      noCredentials: 'This phone has no passkey for Kievit. Sign in with a code, then add one on the Me tab.',
      biometricsDisabled: 'Set up Face ID or Touch ID to use a passkey.',
      notSupported: 'This phone cannot use passkeys. A code by e-mail always works.',
      unknown: 'The passkey did not work. Try again, or use a code by e-mail.',
    },
    apiErrors: {
      unknown_passkey: 'This passkey no longer belongs to an account. Sign in with a code by e-mail.',
      invalid_passkey: 'We could not check this passkey. Try again, or use a code by e-mail.',
      invalid_challenge: 'That took too long. Try again.',
      passkey_exists: 'This passkey has already been added.',
      too_many_passkeys: 'There is no room for another passkey. Remove one first.',
    },
  },
  nl: {
    title: 'Passkeys',
    signIn: 'Inloggen met een passkey',
    add: 'Passkey toevoegen',
    added: 'Passkey toegevoegd',
    emptyTitle: 'Inloggen zonder code',
    explanation:
      'Met een passkey log je in met je gezicht, vingerafdruk of schermvergrendeling. Een gemailde code blijft ook werken.',
    name: 'Passkey',
    nameWithProvider: 'Passkey in {{provider}}',
    addedOn: 'Toegevoegd op {{date}} om {{time}}',
    lastUsed: 'Laatst gebruikt: {{age}}',
    neverUsed: 'Nog niet gebruikt',
    remove: 'Verwijderen',
    removeLabel: '{{name}} verwijderen',
    removeTitle: 'Deze passkey verwijderen?',
    removeText:
      'Je kunt er dan niet meer mee inloggen. Daarna kun je hem ook uit je wachtwoordbeheerder halen.',
    removed: 'Passkey verwijderd',
    promptErrors: {
      alreadyRegistered: 'Deze telefoon heeft al een passkey voor je account.',
      noCredentials:
        'Deze telefoon heeft geen passkey voor Kievit. Log in met een code en voeg er een toe op het tabblad Ik.',
      biometricsDisabled: 'Stel Face ID of Touch ID in om een passkey te gebruiken.',
      notSupported: 'Deze telefoon kan geen passkeys gebruiken. Een code per e-mail werkt altijd.',
      unknown: 'De passkey werkte niet. Probeer het opnieuw, of gebruik een code per e-mail.',
    },
    apiErrors: {
      unknown_passkey: 'Deze passkey hoort niet meer bij een account. Log in met een code per e-mail.',
      invalid_passkey:
        'We konden deze passkey niet controleren. Probeer het opnieuw, of gebruik een code per e-mail.',
      invalid_challenge: 'Dat duurde te lang. Probeer het opnieuw.',
      passkey_exists: 'Deze passkey is al toegevoegd.',
      too_many_passkeys: 'Er is geen ruimte voor nog een passkey. Verwijder er eerst een.',
    },
  },
});
