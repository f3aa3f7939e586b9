import { defineTexts } from './define-texts';

export const meCredits = defineTexts({
  en: {
    title: 'With thanks',
    intro: 'Kievit builds on the work of many birders, scientists and artists.',
    modelWritten:
      'The species texts and Kievit’s own drawings were made by an AI model, as were the groups, the statuses, some rarity levels and some bird and place names. No expert has checked them, so they can hold mistakes.',
    sections: {
      species: 'Species',
      media: 'Plates, photos and sounds',
      places: 'Places and maps',
      recognition: 'Photo recognition',
      design: 'Fonts and look',
    },
    notes: {
      species:
        'The Dutch lists come from copies that others transcribed. An external report on the radar names its own source.',
      media:
        'Each species page names the maker, licence and source of every item. We cropped and resized pictures, and trimmed and filtered sounds.',
      places:
        'We simplified these sources, and the place list stays under the ODbL. The map itself comes from Apple or Google.',
      recognition:
        'To know more Dutch species, recognition also uses averages taken from 1,180 photos, mostly from Wikimedia Commons and Flickr.',
      design: 'The icons are our own.',
    },
    licences: {
      publicDomain: 'Public domain',
      perItem: 'Licence per item',
      ebirdTerms: 'eBird terms, non-commercial',
      unverified: 'Terms not verified',
    },
    usage: {
      taxonomy: 'Scientific and English names, and their order',
      ebird: 'Species codes, names and presence per month',
      dutchNames: 'Dutch names and rarity, through fluistervink',
      dutchList: 'The Dutch list, through Birdspot-Library',
      redList: 'Threatened breeding birds, through mijn-vogelboek',
      traits: 'Weight and habitat',
      moreNames: 'More Dutch names, from BirdNET, Cornell Lab and IOC',
      nameCheck: 'Used to check the Dutch names',
      dresser: 'Plates by J. G. Keulemans and others, 1871–1896',
      gould: 'Plates by John and Elizabeth Gould and Edward Lear, 1832–1837',
      photosAndSounds: 'Photos and sounds',
      photos: 'Photos',
      sounds: 'Sounds',
      openStreetMap: 'Nature areas, coast, water and roads, partly through geo-maps',
      towns: 'Towns, coast and borders',
      coordinates: 'Coordinates, other names and populations',
      natura2000: 'Nature areas, through BoerderijenNatura2000NL by jolietjakeblues',
      naturalEarth: 'Transport routes abroad and in Flevoland',
      classifier: 'Names the bird in a photo',
      birdDetector: 'Checks that a photo shows a bird',
      bodyFont: 'Text and numbers',
      headingFont: 'Headings',
      birdNameFont: 'Bird names',
      look: 'The open-source app whose look Kievit follows',
    },
  },
  nl: {
    title: 'Met dank',
    intro: 'Kievit bouwt voort op het werk van veel vogelaars, wetenschappers en kunstenaars.',
    modelWritten:
      'De soortteksten en de eigen tekeningen van Kievit zijn door een AI-model gemaakt, net als de groepen, de statussen, een deel van de zeldzaamheden en sommige vogel- en plaatsnamen. Geen deskundige heeft ze nagekeken, dus er kunnen fouten in staan.',
    sections: {
      species: 'Soorten',
      media: 'Platen, foto’s en geluiden',
      places: 'Plaatsen en kaarten',
      recognition: 'Fotoherkenning',
      design: 'Letters en vormgeving',
    },
    notes: {
      species:
        'De Nederlandse lijsten komen uit kopieën die anderen hebben overgenomen. Een externe melding op de radar noemt haar eigen bron.',
      media:
        'Elke soortpagina noemt per item de maker, licentie en bron. Afbeeldingen hebben we bijgesneden en verkleind, geluiden ingekort en gefilterd.',
      places:
        'We hebben deze bronnen vereenvoudigd, en de plaatsenlijst blijft onder de ODbL. De kaart zelf komt van Apple of Google.',
      recognition:
        'Om meer Nederlandse soorten te kennen, gebruikt de herkenning ook gemiddelden van 1.180 foto’s, vooral van Wikimedia Commons en Flickr.',
      design: 'De pictogrammen zijn van onszelf.',
    },
    licences: {
      publicDomain: 'Publiek domein',
      perItem: 'Licentie per item',
      ebirdTerms: 'Voorwaarden van eBird, niet-commercieel',
      unverified: 'Voorwaarden niet nagegaan',
    },
    usage: {
      taxonomy: 'Wetenschappelijke en Engelse namen, en hun volgorde',
      ebird: 'Soortcodes, namen en aanwezigheid per maand',
      dutchNames: 'Nederlandse namen en zeldzaamheid, via fluistervink',
      dutchList: 'De Nederlandse lijst, via Birdspot-Library',
      redList: 'Bedreigde broedvogels, via mijn-vogelboek',
      traits: 'Gewicht en leefgebied',
      moreNames: 'Meer Nederlandse namen, van BirdNET, Cornell Lab en IOC',
      nameCheck: 'Gebruikt om de Nederlandse namen te controleren',
      dresser: 'Platen van J. G. Keulemans en anderen, 1871–1896',
      gould: 'Platen van John en Elizabeth Gould en Edward Lear, 1832–1837',
      photosAndSounds: 'Foto’s en geluiden',
      photos: 'Foto’s',
      sounds: 'Geluiden',
      openStreetMap: 'Natuurgebieden, kust, water en wegen, deels via geo-maps',
      towns: 'Woonplaatsen, kust en grenzen',
      coordinates: 'Coördinaten, andere namen en inwonertallen',
      natura2000: 'Natuurgebieden, via BoerderijenNatura2000NL van jolietjakeblues',
      naturalEarth: 'Verkeersroutes in het buitenland en in Flevoland',
      classifier: 'Benoemt de vogel op een foto',
      birdDetector: 'Controleert of er een vogel op de foto staat',
      bodyFont: 'Tekst en cijfers',
      headingFont: 'Koppen',
      birdNameFont: 'Vogelnamen',
      look: 'De opensource-app waarvan Kievit de vormgeving volgt',
    },
  },
});
