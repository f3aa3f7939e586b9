const en = {
  emailForm: {
    title: 'Delete your Kievit account',
    text: 'We mail you a code to check that the account is yours. Once you enter it:',
    consequences: [
      'You are signed out everywhere, and nobody can see you or your sightings any more.',
      'Your profile, sightings, photos, comments, wish birds, friendships and cup memberships are erased, usually within minutes and always within 30 days.',
      'None of it can be brought back.',
    ],
    label: 'E-mail address',
    submit: 'Send me a code',
    note: 'Want to keep your sightings? First choose Export on the Me tab of the app.',
  },
  codeForm: {
    title: 'Enter your code',
    sentTo: 'We sent a code to',
    warning: 'This is the last step, and it cannot be undone.',
    label: 'Six-digit code',
    submit: 'Delete my account for good',
    restart: 'Ask for a new code, or use another address',
  },
  receipt: {
    title: 'Your account has been deleted',
    text: 'You are signed out everywhere, and your data is being erased. Uninstall the app to clear what is left on your phone. Thank you for birding with Kievit.',
  },
  errors: {
    invalid_email: 'Enter a complete e-mail address.',
    invalid_code: 'A code has six digits.',
    wrong_code: 'That code is wrong or has expired.',
    too_many_codes: 'Too many codes were asked for this address. Try again later.',
    mail_unavailable: 'We could not mail the code. Check the address and try again.',
    not_found:
      'This address has no Kievit account, so nothing was deleted. Did you sign in with another one?',
  },
};

const nl: typeof en = {
  emailForm: {
    title: 'Je Kievit-account verwijderen',
    text: 'We mailen je een code om te controleren dat het account van jou is. Zodra je die invult:',
    consequences: [
      'Je bent overal uitgelogd, en niemand kan jou of je waarnemingen nog zien.',
      'Je profiel, waarnemingen, foto’s, reacties, wensvogels, vriendschappen en deelname aan cups worden gewist, meestal binnen enkele minuten en altijd binnen 30 dagen.',
      'Niets daarvan is terug te halen.',
    ],
    label: 'E-mailadres',
    submit: 'Stuur mij een code',
    note: 'Wil je je waarnemingen bewaren? Kies dan eerst Exporteren op het tabblad Ik in de app.',
  },
  codeForm: {
    title: 'Vul je code in',
    sentTo: 'We hebben een code gestuurd naar',
    warning: 'Dit is de laatste stap, en je kunt hem niet ongedaan maken.',
    label: 'Code van zes cijfers',
    submit: 'Verwijder mijn account definitief',
    restart: 'Vraag een nieuwe code, of gebruik een ander adres',
  },
  receipt: {
    title: 'Je account is verwijderd',
    text: 'Je bent overal uitgelogd en je gegevens worden gewist. Verwijder de app om te wissen wat nog op je telefoon staat. Bedankt dat je met Kievit hebt gevogeld.',
  },
  errors: {
    invalid_email: 'Vul een volledig e-mailadres in.',
    invalid_code: 'Een code heeft zes cijfers.',
    wrong_code: 'Die code klopt niet of is verlopen.',
    too_many_codes: 'Er zijn te veel codes aangevraagd voor dit adres. Probeer het later opnieuw.',
    mail_unavailable: 'We konden de code niet mailen. Controleer het adres en probeer het opnieuw.',
    not_found:
      'Bij dit adres hoort geen Kievit-account, dus er is niets verwijderd. Log je in met een ander adres?',
  },
};

export const DELETION_TEXTS = { en, nl };
