import { backdropFor } from './backdrop.ts';
import { drawBird, drawSilhouette } from './bird.ts';
import type { Drawing } from './drawing.ts';
import { isKeyOf } from './keys.ts';
import { parsePlumage } from './plumage.ts';
import { SPECIES } from './species/index.ts';

/** The species whose outline stands for its group. */
const EMBLEMS = {
  wildfowl: 'anas-platyrhynchos',
  gamebirds: 'phasianus-colchicus',
  divers: 'podiceps-cristatus',
  herons: 'ardea-cinerea',
  seabirds: 'morus-bassanus',
  pigeons: 'columba-palumbus',
  swallows: 'hirundo-rustica',
  woodpeckers: 'dendrocopos-major',
  waders: 'limosa-limosa',
  gulls: 'larus-argentatus',
  raptors: 'buteo-buteo',
  owls: 'asio-otus',
  crows: 'corvus-corone',
  warblers: 'acrocephalus-scirpaceus',
  finches: 'fringilla-coelebs',
  thrushes: 'turdus-merula',
  larks: 'galerida-cristata',
  tits: 'parus-major',
};

const emblemOf = (group: string) => `@${isKeyOf(EMBLEMS, group) ? EMBLEMS[group] : EMBLEMS.tits}`;

// Lists redraw the same birds as they scroll; the catalogue bounds the size of this.
const drawn = new Map<string, Drawing>();

export function drawGroupSilhouette(group: string, colour = '#2B5FA8'): Drawing {
  return drawSilhouette(parsePlumage(emblemOf(group)), colour);
}

/** A square drawing that fits its inscribed circle. An unknown species gets its group's silhouette. */
export function drawSpecies(speciesId: string, group: string): Drawing {
  const description = SPECIES.get(speciesId);
  if (!description) return drawGroupSilhouette(group);
  const drawing = drawn.get(speciesId) ?? drawBird(parsePlumage(description));
  drawn.set(speciesId, drawing);
  return drawing;
}

/** A pastel ground for the species' drawing. */
export function backdropOf(speciesId: string, group: string): string {
  return backdropFor(parsePlumage(SPECIES.get(speciesId) ?? emblemOf(group)));
}
