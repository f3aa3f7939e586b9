import { defineTexts } from './define-texts';

export const map = defineTexts({
  en: {
    countedSpecies: '{{count, number}}× {{name}}',
    cluster: '{{count, number}} sightings, including {{name}}',
    andMore: 'and {{count, number}} more',
    sameSpot: 'At this spot',
    yourPosition: 'Your position',
    locate: 'Go to my position',
    noFix: 'Your position is not known yet. Check that location is switched on.',
    spot: {
      label: 'Map of the spot',
      title: 'The spot',
      enlarge: 'Enlarge the map',
      rounded: 'Somewhere in this area',
      directions: 'Directions',
    },
    noMapsApp: 'No maps app could be opened on this phone.',
    places: {
      search: 'Search a place',
      kinds: { town: 'Town', nature: 'Nature area', island: 'Island' },
      noMatch: {
        title: 'No place by that name',
        text: 'Try a Dutch town, village, island or nature area nearby.',
      },
    },
    picker: {
      label: 'Map to choose the spot on',
      hint: 'Drag the map to put the pin on the spot.',
      unchosen: 'Where is it?',
      zoomIn: 'Search a place, or zoom in on the map.',
      unnamed: 'Spot without a name',
      abroad: 'Outside the Netherlands',
      confirm: 'Use this spot',
    },
  },
  nl: {
    countedSpecies: '{{count, number}}× {{name}}',
    cluster: '{{count, number}} waarnemingen, waaronder {{name}}',
    andMore: 'en nog {{count, number}}',
    sameSpot: 'Op deze plek',
    yourPosition: 'Jouw positie',
    locate: 'Naar mijn positie',
    noFix: 'Je positie is nog niet bekend. Kijk of locatie aanstaat.',
    spot: {
      label: 'Kaart van de plek',
      title: 'De plek',
      enlarge: 'Vergroot de kaart',
      rounded: 'Ergens in dit gebied',
      directions: 'Route',
    },
    noMapsApp: 'Er kon op deze telefoon geen kaarten-app worden geopend.',
    places: {
      search: 'Zoek een plaats',
      kinds: { town: 'Plaats', nature: 'Natuurgebied', island: 'Eiland' },
      noMatch: {
        title: 'Geen plaats met die naam',
        text: 'Probeer een stad, dorp, eiland of natuurgebied in de buurt.',
      },
    },
    picker: {
      label: 'Kaart om de plek op te kiezen',
      hint: 'Schuif de kaart tot de speld goed staat.',
      unchosen: 'Waar is het?',
      zoomIn: 'Zoek een plaats of zoom in op de kaart.',
      unnamed: 'Plek zonder naam',
      abroad: 'Buiten Nederland',
      confirm: 'Gebruik deze plek',
    },
  },
});
