/** Each statement describes the product's behaviour. Update it, and `version`, when that behaviour changes. */
import type { LegalDocument } from './legal-document.ts';

const en: LegalDocument = {
  title: 'Privacy',
  summary:
    'Kievit keeps what it needs to be your bird log, and you choose who sees each sighting. There are no ads and no trackers, and your data is never sold.',
  sections: [
    {
      heading: 'What we keep',
      statements: [
        'Your e-mail address, display name, language and settings, and your profile photo and home if you add them.',
        'Your sightings with their place, time, count, note and photo, imported ones included.',
        'Your wish birds, friends, blocks, likes, comments, cups, notifications and the reports that you send us.',
        'The public half of your passkeys, and a code to send notifications to your phone. Your face and fingerprint never leave your phone.',
        'We use all this only to give you the service that you signed up for, and to handle abuse.',
      ],
    },
    {
      heading: 'Your location and photos',
      statements: [
        'The app reads your location only while it is open, and only if you allow it. Your location goes to our server to find birds near you; it is stored only with a sighting that you save, or as your home.',
        'Photos are stored without their hidden details, such as place and camera. A photo that you only use to identify a bird is not kept.',
        'An import file is read on your phone. Only the sightings in it are sent to us.',
      ],
    },
    {
      heading: 'Who sees what',
      statements: [
        'Everyone on Kievit can find your display name and profile photo, and see which friends you have in common. Nobody else on Kievit gets your e-mail address or your home.',
        'A private sighting is for you alone, a friends sighting for your friends, and a public one for everyone on Kievit, with your name. Likes and comments are seen by those who can see the sighting.',
        'Others see very rare birds, and from February to August birds that are easily disturbed at the nest, rounded to a square of 1 km. Public sightings near your home are rounded in the same way for all but your friends.',
        'People in a cup see your name and score. The score counts your private sightings too, without naming them.',
        'When you block someone, you no longer see each other. Our staff can read stored data to handle reports and keep Kievit running.',
      ],
    },
    {
      heading: 'Other companies',
      statements: [
        'The companies that host Kievit and deliver its e-mail and notifications handle your data only for that purpose.',
        'The map comes from Apple on an iPhone and from Google on Android. They learn which area you are looking at, under their own privacy terms.',
      ],
    },
    {
      heading: 'Security and how long we keep things',
      statements: [
        'Everything between the app and our server is encrypted. The server’s log holds no names, addresses or places, and these pages set no cookies.',
        'Your data stays until you delete it. When you delete your account, you are signed out everywhere and hidden from others at once. Everything is then erased, usually within minutes and always within 30 days.',
        'A report is also mailed to our staff. That e-mail is not erased with an account; ask us if you want it gone.',
      ],
    },
    {
      heading: 'Your rights',
      statements: [
        'On the Me tab you can change your profile, export your data and delete your account. Without the app, use Delete account at the foot of this page.',
        'You may also ask us to show or correct your data or to limit its use, and you may object to that use.',
        'Not happy with our answer? You can complain to the Autoriteit Persoonsgegevens, the Dutch data protection authority.',
      ],
    },
  ],
  contact: { heading: 'Contact', text: 'The team that runs Kievit is responsible for your data. Write to' },
  version: 'Version of 8 January 2027',
};

const nl: LegalDocument = {
  title: 'Privacy',
  summary:
    'Kievit bewaart wat nodig is voor je vogellogboek, en jij kiest per waarneming wie die ziet. Er zijn geen advertenties en geen trackers, en je gegevens worden nooit verkocht.',
  sections: [
    {
      heading: 'Wat we bewaren',
      statements: [
        'Je e-mailadres, naam, taal en instellingen, en je profielfoto en thuislocatie als je die toevoegt.',
        'Je waarnemingen met plek, tijd, aantal, notitie en foto, ook de geïmporteerde.',
        'Je wensvogels, vrienden, blokkades, likes, reacties, cups, meldingen en wat je bij ons rapporteert.',
        'De openbare helft van je passkeys, en een code om meldingen naar je telefoon te sturen. Je gezicht en vingerafdruk verlaten je telefoon nooit.',
        'We gebruiken dit alleen om je de dienst te leveren waarvoor je je hebt aangemeld, en om misbruik aan te pakken.',
      ],
    },
    {
      heading: 'Je locatie en foto’s',
      statements: [
        'De app leest je locatie alleen als hij open is, en alleen als jij dat toestaat. Je locatie gaat naar onze server om vogels in de buurt te vinden; we bewaren die alleen bij een waarneming die je opslaat, of als je thuislocatie.',
        'Foto’s bewaren we zonder verborgen gegevens, zoals plek en camera. Een foto die je alleen gebruikt om een vogel te herkennen, bewaren we niet.',
        'Een importbestand wordt op je telefoon gelezen. Alleen de waarnemingen erin gaan naar ons.',
      ],
    },
    {
      heading: 'Wie wat ziet',
      statements: [
        'Iedereen op Kievit kan je naam en profielfoto vinden, en jullie gezamenlijke vrienden zien. Niemand anders op Kievit krijgt je e-mailadres of je thuislocatie.',
        'Een privéwaarneming is alleen voor jou, een waarneming voor vrienden is voor je vrienden, en een openbare is voor iedereen op Kievit, met je naam erbij. Likes en reacties zijn zichtbaar voor wie de waarneming kan zien.',
        'Anderen zien zeer zeldzame vogels, en van februari tot en met augustus vogels die bij het nest snel verstoord raken, afgerond op een kilometerhok. Openbare waarnemingen dicht bij je huis worden net zo afgerond voor iedereen behalve je vrienden.',
        'Wie meedoet aan een cup ziet je naam en score. De score telt ook je privéwaarnemingen, zonder ze te noemen.',
        'Als je iemand blokkeert, zien jullie elkaar niet meer. Onze medewerkers kunnen opgeslagen gegevens inzien om rapportages af te handelen en Kievit draaiend te houden.',
      ],
    },
    {
      heading: 'Andere bedrijven',
      statements: [
        'De bedrijven die Kievit hosten en de e-mail en meldingen bezorgen, verwerken je gegevens alleen daarvoor.',
        'De kaart komt op een iPhone van Apple en op Android van Google. Zij zien welk gebied je bekijkt, onder hun eigen privacyvoorwaarden.',
      ],
    },
    {
      heading: 'Beveiliging en bewaartermijn',
      statements: [
        'Alles tussen de app en onze server is versleuteld. In het logbestand van de server staan geen namen, adressen of plekken, en deze pagina’s plaatsen geen cookies.',
        'Je gegevens blijven staan tot jij ze verwijdert. Verwijder je je account, dan ben je meteen overal uitgelogd en onzichtbaar voor anderen. Daarna wordt alles gewist, meestal binnen enkele minuten en altijd binnen 30 dagen.',
        'Een rapportage wordt ook naar onze medewerkers gemaild. Die e-mail verdwijnt niet met een account; vraag het ons als je hem weg wilt hebben.',
      ],
    },
    {
      heading: 'Je rechten',
      statements: [
        'Op het tabblad Ik kun je je profiel wijzigen, je gegevens exporteren en je account verwijderen. Zonder de app gebruik je Account verwijderen onder aan deze pagina.',
        'Je mag ons ook vragen je gegevens te tonen of te verbeteren of het gebruik ervan te beperken, en je mag bezwaar maken tegen dat gebruik.',
        'Niet tevreden met ons antwoord? Dan kun je een klacht indienen bij de Autoriteit Persoonsgegevens.',
      ],
    },
  ],
  contact: {
    heading: 'Contact',
    text: 'Het team achter Kievit is verantwoordelijk voor je gegevens. Mail naar',
  },
  version: 'Versie van 8 januari 2027',
};

export const PRIVACY_TEXTS = { en, nl };
