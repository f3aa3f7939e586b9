import { defineTexts } from './define-texts';

export const exports = defineTexts({
  en: {
    title: 'Export',
    hero: {
      title: 'Your birds are yours',
      text: 'Take a copy whenever you like, and save or send it from your phone.',
    },
    csv: {
      title: 'Your sightings',
      text: 'One row per sighting, with place, count and note. It opens in any spreadsheet, and Kievit can import it again.',
      action: 'Export sightings',
    },
    zip: {
      title: 'Everything we hold',
      text: 'Your profile, sightings, photos, wish birds, friends, comments, cups and notifications, as JSON files and pictures.',
      action: 'Export everything',
    },
    preparing: 'Preparing your file…',
    privacy:
      'Both files hold the exact places of your private sightings too, so take care who you send them to.',
    offline: 'You are offline. Exporting needs a connection.',
    unsent_one: '1 sighting on this phone has not been sent yet, and is not in the export.',
    unsent_other: '{{count}} sightings on this phone have not been sent yet, and are not in the export.',
    failed: 'The export did not finish. Check your connection and free space, and try again.',
  },
  nl: {
    title: 'Exporteren',
    hero: {
      title: 'Alles blijft van jou',
      text: 'Maak een kopie wanneer je wilt, en bewaar of verstuur die vanaf je telefoon.',
    },
    csv: {
      title: 'Je waarnemingen',
      text: 'Eén rij per waarneming, met plek, aantal en notitie. Opent in elke spreadsheet, en Kievit kan het weer importeren.',
      action: 'Exporteer waarnemingen',
    },
    zip: {
      title: 'Alles wat we bewaren',
      text: 'Je profiel, waarnemingen, foto’s, wensvogels, vrienden, reacties, cups en meldingen, als JSON-bestanden en afbeeldingen.',
      action: 'Exporteer alles',
    },
    preparing: 'Bestand maken…',
    privacy:
      'In beide bestanden staan ook de exacte plekken van je privéwaarnemingen. Let dus op naar wie je ze stuurt.',
    offline: 'Je bent offline. Voor exporteren heb je verbinding nodig.',
    unsent_one: '1 waarneming op deze telefoon is nog niet verstuurd en zit niet in de export.',
    unsent_other:
      '{{count}} waarnemingen op deze telefoon zijn nog niet verstuurd en zitten niet in de export.',
    failed:
      'Het exporteren is niet gelukt. Controleer je verbinding en vrije ruimte, en probeer het opnieuw.',
  },
});
