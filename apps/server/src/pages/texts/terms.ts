import type { LegalDocument } from './legal-document.ts';

const en: LegalDocument = {
  title: 'Terms of use',
  summary:
    'By using Kievit you agree to these terms. In short: the bird comes first, and be kind to each other.',
  sections: [
    {
      heading: 'Your account',
      statements: [
        'Kievit is free. If you are under 16, you need a parent’s or guardian’s permission.',
        'Your account is personal. Keep your sign-in codes to yourself, and do not pose as someone else.',
        'You can export your data and delete your account at any time.',
      ],
    },
    {
      heading: 'The bird comes first',
      statements: [
        'Keep your distance, stay on the paths and respect private land. A sighting on the radar is no permission to enter.',
        'Do not share the place of a nest or a roost. Kievit rounds the position of sensitive birds, but not what you write in a note or show in a photo.',
        'Report only what you believe you saw or heard.',
      ],
    },
    {
      heading: 'What you share',
      statements: [
        'Your sightings, photos and comments stay yours. You allow us to store them and to show them to the people you chose, until you delete them.',
        'Share only what you have the right to share.',
        'We do not tolerate harassment, hate, sexual or violent content, spam or anything illegal. Do not collect other people’s data or disrupt the service.',
        'You can report a person, sighting or comment, and block anyone. We may hide content or accounts that break these terms; write to us if you disagree.',
      ],
    },
    {
      heading: 'What to expect from Kievit',
      statements: [
        'Sightings by others are not checked. Photo recognition gives suggestions, which can be wrong.',
        'The species texts and Kievit’s own drawings were made by an AI model and can hold mistakes. Plates, photos, sounds and data from others keep their own licences; see Credits in the app.',
        'We do our best to keep Kievit running, but cannot promise that it always works or that every alert arrives in time. As far as the law allows, we are not liable for loss that comes from using it.',
        'When these terms change, the new version appears here. Dutch law applies, and your rights as a consumer remain.',
      ],
    },
  ],
  contact: { heading: 'Contact', text: 'For questions or complaints, write to' },
  version: 'Version of 8 January 2027',
};

const nl: LegalDocument = {
  title: 'Voorwaarden',
  summary:
    'Door Kievit te gebruiken ga je akkoord met deze voorwaarden. Kort gezegd: de vogel gaat voor, en wees aardig voor elkaar.',
  sections: [
    {
      heading: 'Je account',
      statements: [
        'Kievit is gratis. Ben je jonger dan 16, dan heb je toestemming van een ouder of voogd nodig.',
        'Je account is persoonlijk. Houd je inlogcodes voor jezelf en doe je niet voor als iemand anders.',
        'Je kunt altijd je gegevens exporteren en je account verwijderen.',
      ],
    },
    {
      heading: 'De vogel gaat voor',
      statements: [
        'Houd afstand, blijf op de paden en respecteer privéterrein. Een waarneming op de radar geeft geen recht op toegang.',
        'Deel de plek van een nest of slaapplaats niet. Kievit rondt de positie van kwetsbare vogels af, maar niet wat jij in een notitie schrijft of op een foto laat zien.',
        'Meld alleen wat je echt denkt te hebben gezien of gehoord.',
      ],
    },
    {
      heading: 'Wat je deelt',
      statements: [
        'Je waarnemingen, foto’s en reacties blijven van jou. Je staat ons toe ze te bewaren en te tonen aan de mensen die jij kiest, tot je ze verwijdert.',
        'Deel alleen wat je mag delen.',
        'We accepteren geen intimidatie, haat, seksuele of gewelddadige inhoud, spam of iets wat verboden is. Verzamel geen gegevens van anderen en verstoor de dienst niet.',
        'Je kunt een persoon, waarneming of reactie rapporteren en iedereen blokkeren. Inhoud of accounts die deze voorwaarden schenden, kunnen we verbergen; mail ons als je het daar niet mee eens bent.',
      ],
    },
    {
      heading: 'Wat je van Kievit mag verwachten',
      statements: [
        'Waarnemingen van anderen worden niet gecontroleerd. Fotoherkenning geeft suggesties, en die kunnen fout zijn.',
        'De soortteksten en de eigen tekeningen van Kievit zijn door een AI-model gemaakt en kunnen fouten bevatten. Platen, foto’s, geluiden en gegevens van anderen houden hun eigen licentie; zie Bronnen in de app.',
        'We doen ons best om Kievit draaiend te houden, maar kunnen niet beloven dat het altijd werkt of dat elke melding op tijd komt. Voor zover de wet dat toestaat, zijn we niet aansprakelijk voor schade door het gebruik.',
        'Als deze voorwaarden veranderen, staat de nieuwe versie hier. Nederlands recht is van toepassing, en je rechten als consument blijven gelden.',
      ],
    },
  ],
  contact: { heading: 'Contact', text: 'Mail vragen of klachten naar' },
  version: 'Versie van 8 januari 2027',
};

export const TERMS_TEXTS = { en, nl };
