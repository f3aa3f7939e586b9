const en = {
  invite: {
    title: 'You are invited to Kievit',
    text: 'A birder wants to be your friend on Kievit. Follow each other’s sightings, compete in cups and find rare birds near you.',
    openApp: 'Open in Kievit',
    installHint: 'Nothing happening? Install Kievit on your phone, then open this link again.',
  },
  brokenLink: {
    title: 'This link is incomplete',
    text: 'Part of the invitation seems to be missing. Ask your friend to send it again.',
  },
};

const nl: typeof en = {
  invite: {
    title: 'Je bent uitgenodigd voor Kievit',
    text: 'Een vogelaar wil vrienden met je worden op Kievit. Volg elkaars waarnemingen, strijd mee in cups en vind zeldzame vogels in de buurt.',
    openApp: 'Open in Kievit',
    installHint: 'Gebeurt er niets? Installeer Kievit op je telefoon en open deze link daarna opnieuw.',
  },
  brokenLink: {
    title: 'Deze link is niet compleet',
    text: 'Er lijkt een stuk van de uitnodiging te ontbreken. Vraag je vriend om hem opnieuw te sturen.',
  },
};

export const INVITE_TEXTS = { en, nl };
