/** Rebuilds the bundled species and place lists from a folder that holds species.csv and places.csv. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { speciesFactsSchema, speciesIdOf, type SpeciesGroup } from '../src/contracts/species.ts';

const GROUP_BY_LABEL: Record<string, SpeciesGroup> = {
  'ducks, geese and swans': 'wildfowl',
  'gamebirds, rails and cranes': 'gamebirds',
  'divers and grebes': 'divers',
  'herons, storks and allies': 'herons',
  seabirds: 'seabirds',
  'pigeons, cuckoos and parrots': 'pigeons',
  'swallows and swifts': 'swallows',
  'woodpeckers, kingfishers and allies': 'woodpeckers',
  waders: 'waders',
  'gulls and terns': 'gulls',
  raptors: 'raptors',
  'owls and nightjars': 'owls',
  'crows, shrikes and starlings': 'crows',
  warblers: 'warblers',
  'finches, sparrows and buntings': 'finches',
  'thrushes, chats and flycatchers': 'thrushes',
  'larks, pipits and wagtails': 'larks',
  'tits, wrens and allies': 'tits',
};

/** Scarce owls and raptors, Crane, Black Grouse and Bee-eater. The selection is model-labelled. */
const DISTURBED_AT_THE_NEST = new Set([
  'Aegolius funereus',
  'Asio flammeus',
  'Asio otus',
  'Bubo bubo',
  'Glaucidium passerinum',
  'Otus scops',
  'Tyto alba',
  'Circaetus gallicus',
  'Circus cyaneus',
  'Circus macrourus',
  'Circus pygargus',
  'Falco peregrinus',
  'Falco subbuteo',
  'Haliaeetus albicilla',
  'Milvus migrans',
  'Milvus milvus',
  'Pandion haliaetus',
  'Pernis apivorus',
  'Grus grus',
  'Lyrurus tetrix',
  'Merops apiaster',
]);

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder that holds species.csv and places.csv.');

const readTable = (name: string) =>
  parse<Record<string, string>>(readFileSync(join(folder, name)), { columns: true }).map(
    (row) => (column: string) => row[column] ?? '',
  );
const listOf = (cell: string) => cell.split('|').filter(Boolean);
const writeRows = (name: string, rows: unknown[]) => {
  const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
  writeFileSync(new URL(`../src/catalogue/data/${name}`, import.meta.url), `[\n${lines}\n]\n`);
};

writeRows(
  'species.json',
  readTable('species.csv').map((cell) => {
    const names = [cell('sciName'), cell('nameNl'), cell('nameEn')];
    const aliases = new Set([...listOf(cell('aliases')), cell('ebirdSciName'), cell('ebirdNameEn')]);
    return speciesFactsSchema.parse({
      id: speciesIdOf(cell('sciName')),
      sciName: cell('sciName'),
      nameNl: cell('nameNl'),
      nameEn: cell('nameEn'),
      aliases: [...aliases].filter((alias) => alias && !names.includes(alias)),
      group: GROUP_BY_LABEL[cell('group')],
      family: cell('family'),
      taxonOrder: Number(cell('taxonOrder')),
      rarity: Number(cell('rarity')),
      status: listOf(cell('status')),
      redList: cell('redListNl') || null,
      externalCode: cell('ebirdCode'),
      nestSensitive: DISTURBED_AT_THE_NEST.has(cell('sciName')),
      monthlyPct: listOf(cell('monthlyPct')).map(Number),
    });
  }),
);

writeRows(
  'places.json',
  readTable('places.csv').map((cell) => ({
    name: cell('name'),
    aliases: listOf(cell('aliases')),
    kind: cell('kind'),
    municipality: cell('municipality'),
    province: cell('province'),
    lat: Number(cell('lat')),
    lng: Number(cell('lng')),
    population: Number(cell('population')),
  })),
);
