/** Model-written demo conversations. Lines alternate between a friend and the observer. */
export const COMMENT_THREADS = {
  rarity: [
    [
      'Wauw, gefeliciteerd! Zit hij er nog?',
      'Toen ik wegging wel. Neem je telescoop mee.',
      'Top, ik ga morgenvroeg kijken.',
    ],
    ['Die staat al jaren op mijn lijstje. Jaloers!', 'Volgende keer app ik je meteen.'],
    ['Wat een vondst! Waar stond je precies?', 'Bij het tweede hek, met de zon in de rug.'],
    ['Ik was er een uur eerder en zag niks…', 'Hij kwam ook pas op het laatst tevoorschijn.'],
    ['Mooie soort voor de jaarlijst!'],
    ['Goed gezien, daar was ik zo voorbijgelopen.'],
    ['Waar herkende je hem aan?', 'Eerst aan het silhouet, daarna klopte alles met de gids.'],
    ['Dat wordt trakteren!', 'Appeltaart bij de volgende excursie, beloofd.'],
  ],
  photo: [
    ['Wat een plaat! Met welke lens is dit?', 'Dank je! 400 mm, uit de hand.'],
    ['Prachtig scherp, zeg.'],
    ['Deze mag in het clubblad.', 'Haha, er zijn er ook tachtig mislukt.'],
    ['Hoe kwam je zo dichtbij?', 'Stil blijven zitten, hij kwam vanzelf.'],
  ],
  common: [
    ['Blijft een leuke soort.'],
    [
      'Zin om daar zaterdag samen te gaan kijken?',
      'Gezellig! Acht uur bij de parkeerplaats?',
      'Afgesproken, ik neem koffie mee.',
    ],
    ['Is het pad daar weer begaanbaar?', 'Ja hoor, maar trek wel laarzen aan.'],
    ['Daar moet ik ook weer eens heen.'],
  ],
};
