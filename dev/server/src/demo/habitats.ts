import type { SpeciesFacts, SpeciesGroup } from '@kievit/domain';

export type Habitat = 'lake' | 'marsh' | 'polder' | 'coast' | 'dunes' | 'heath' | 'woods';
type GroupWeights = Partial<Record<SpeciesGroup, number>>;

const DEFAULT_GROUP_WEIGHT = 0.2;
const WETLAND_WEIGHTS: GroupWeights = {
  wildfowl: 1.5,
  waders: 1,
  herons: 1.5,
  divers: 1,
  gamebirds: 1,
  raptors: 1.2,
  warblers: 1,
  swallows: 1,
  gulls: 0.4,
  larks: 0.7,
};
const WOODLAND_WEIGHTS: GroupWeights = {
  tits: 1.2,
  woodpeckers: 2,
  finches: 1.5,
  thrushes: 1,
  warblers: 0.7,
  owls: 1,
  crows: 0.6,
  raptors: 0.8,
  pigeons: 0.5,
  waders: 0,
  gulls: 0,
  divers: 0,
  wildfowl: 0.03,
};

/** How much likelier than average each species group is in a habitat. The weights are model-written. */
const GROUP_WEIGHTS: Record<Habitat, GroupWeights> = {
  lake: { ...WETLAND_WEIGHTS, divers: 2, waders: 0.3 },
  marsh: WETLAND_WEIGHTS,
  polder: { ...WETLAND_WEIGHTS, divers: 0.1, waders: 2, warblers: 0.3 },
  coast: { waders: 2, gulls: 2, seabirds: 4, divers: 1.5, wildfowl: 0.6, larks: 1.2, raptors: 0.6 },
  dunes: { ...WOODLAND_WEIGHTS, larks: 1, warblers: 1.5, wildfowl: 0.3 },
  heath: { ...WOODLAND_WEIGHTS, larks: 2 },
  woods: WOODLAND_WEIGHTS,
};

/** Taxa that hardly occur outside `habitats`, matched by scientific name. */
const SPECIALISTS: { pattern: RegExp; habitats: Habitat[] }[] = [
  {
    pattern:
      /^(Somateria|Melanitta|Gavia|Arenaria|Rissa|Thalasseus|Sternula|Sterna paradisaea|Mergus serrator|Limosa lapponica|Pluvialis squatarola|Calidris (maritima|alba|canutus)|Anthus petrosus|Branta bernicla)/,
    habitats: ['coast'],
  },
  {
    pattern:
      /^(Acrocephalus|Alcedo|Botaurus|Cettia|Haliaeetus|Panurus|Rallus|Locustella luscinioides|Luscinia svecica)/,
    habitats: ['lake', 'marsh'],
  },
  {
    pattern: /^(Dryocopus|Dendrocoptes|Lophophanes|Loxia|Periparus|Sitta|Strix|Coccothraustes|Corvus corax)/,
    habitats: ['heath', 'woods'],
  },
  { pattern: /^(Caprimulgus|Lullula|Emberiza citrinella)/, habitats: ['heath'] },
];
const SPECIALIST_WEIGHT = 3;

/** The factor by which `habitat` changes the national frequency of `species`. */
export function getHabitatWeight(habitat: Habitat, { group, sciName }: SpeciesFacts): number {
  if (group === 'seabirds' && habitat !== 'coast') return 0;
  const specialist = SPECIALISTS.find(({ pattern }) => pattern.test(sciName));
  if (specialist) return specialist.habitats.includes(habitat) ? SPECIALIST_WEIGHT : 0;
  return GROUP_WEIGHTS[habitat][group] ?? DEFAULT_GROUP_WEIGHT;
}
