import type { SpeciesMedia } from '@kievit/domain';
import type { ManifestRow } from './media-manifest.ts';

type Caption = SpeciesMedia['caption'];

/** The xeno-canto sound types that occur in the manifest's `note` column. */
const SOUND_TYPES = [
  { pattern: /song/, nl: 'zang', en: 'song' },
  { pattern: /(^|, )call/, nl: 'roep', en: 'call' },
  { pattern: /flight call/, nl: 'vluchtroep', en: 'flight call' },
  { pattern: /alarm/, nl: 'alarmroep', en: 'alarm call' },
  { pattern: /drumming/, nl: 'roffel', en: 'drumming' },
];

const DUTCH_PLATE_NOTES = new Map([
  ['Egyptian subspecies on the right', 'Rechts de Egyptische ondersoort'],
  ['Female with young', 'Vrouwtje met jongen'],
  ['Little Stint partly visible on the right', 'Rechts deels een Kleine Strandloper'],
  ['Northern subspecies', 'Noordelijke ondersoort'],
  ['Red-spotted subspecies', 'Ondersoort met rode ster'],
  ['Reed and Marsh Warbler on one plate', 'Kleine Karekiet en Bosrietzanger op één plaat'],
  ['Right-hand bird; Golden Plover on the left', 'De rechter vogel; links een Goudplevier'],
  ['Southern subspecies', 'Zuidelijke ondersoort'],
  ['Wild Rock Dove', 'Wilde Rotsduif'],
  ['With a Pied Wagtail (black back)', 'Met een Rouwkwikstaart (zwarte rug)'],
  ['With a dark variant on the right', 'Rechts een donkere variant'],
]);

function formatList(terms: string[]): string {
  const text = terms.join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Derives the initial caption from the manifest's English `note`. A photo's note only covers provenance. */
export function buildCaption({ kind, note }: Pick<ManifestRow, 'kind' | 'note'>): Caption {
  if (kind === 'photo') return { nl: '', en: '' };
  if (kind === 'illustration') return { nl: DUTCH_PLATE_NOTES.get(note) ?? note, en: note };
  const types = SOUND_TYPES.filter(({ pattern }) => pattern.test(note));
  return { nl: formatList(types.map(({ nl }) => nl)), en: formatList(types.map(({ en }) => en)) };
}
