import { PLACES, type Place } from '../catalogue/places.ts';
import { distanceKm, isInNetherlands, type LatLng } from '../rules/geo.ts';
import { foldName } from '../rules/name-search.ts';
import { parsePosition } from './parse-values.ts';

const PROVINCE_BY_REGION_CODE = new Map([
  ['NL-DR', 'Drenthe'],
  ['NL-FL', 'Flevoland'],
  ['NL-FR', 'Fryslân'],
  ['NL-GE', 'Gelderland'],
  ['NL-GR', 'Groningen'],
  ['NL-LI', 'Limburg'],
  ['NL-NB', 'Noord-Brabant'],
  ['NL-NH', 'Noord-Holland'],
  ['NL-OV', 'Overijssel'],
  ['NL-UT', 'Utrecht'],
  ['NL-ZE', 'Zeeland'],
  ['NL-ZH', 'Zuid-Holland'],
]);

/** eBird names a personal location like `Bandijk, Werkendam (51.7823,4.7941)`, in the phone's number format. */
const EMBEDDED_COORDINATES = /(?:^|[\s(])(-?\d{1,2}[.,]\d{3,})\s?[,;x]\s?(-?\d{1,3}[.,]\d{3,})/;
/** eBird names a hotspot `Area--Site`. */
const HOTSPOT_SEPARATOR = /--|\s[-–]\s|—/;
const MAX_SITE_DISTANCE_KM = 15;

const createPlaceKey = (province: string, name: string) => `${province}|${foldName(name)}`;

function indexPlaces(): Map<string, Place[]> {
  const index = new Map<string, Place[]>();
  for (const place of PLACES) {
    const keys = new Set([place.name, ...place.aliases].map((name) => createPlaceKey(place.province, name)));
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), place]);
  }
  return index;
}

let placeIndex: Map<string, Place[]> | undefined;

function findUniquePlace(province: string, name: string): Place | undefined {
  placeIndex ??= indexPlaces();
  const bareName = name.replace(/\bNP\b|\([^)]*\)/g, '');
  const places = placeIndex.get(createPlaceKey(province, bareName));
  return places?.length === 1 ? places[0] : undefined;
}

function findListedPosition(locationText: string, province: string): LatLng | null {
  const places = locationText
    .split(HOTSPOT_SEPARATOR)
    .flatMap((name) => findUniquePlace(province, name) ?? []);
  const site = places.at(-1);
  // A site far from its area is a different place with the same name.
  if (!site || places.some((area) => distanceKm(area, site) > MAX_SITE_DISTANCE_KM)) return null;
  return { lat: site.lat, lng: site.lng };
}

/**
 * Returns the coordinates inside `locationText`, else those of the only listed place with that name in the
 * Dutch province `regionCode`, else null.
 */
export function estimatePosition(locationText: string, regionCode: string): LatLng | null {
  const province = PROVINCE_BY_REGION_CODE.get(regionCode);
  const [, latText = '', lngText = ''] = EMBEDDED_COORDINATES.exec(locationText) ?? [];
  const embeddedPosition = parsePosition(latText, lngText);
  if (embeddedPosition && (!province || isInNetherlands(embeddedPosition))) return embeddedPosition;
  return province ? findListedPosition(locationText, province) : null;
}
