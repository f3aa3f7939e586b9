import { CROWS } from './crows.ts';
import { DIVERS } from './divers.ts';
import { FINCHES } from './finches.ts';
import { GAMEBIRDS } from './gamebirds.ts';
import { GULLS } from './gulls.ts';
import { HERONS } from './herons.ts';
import { LARKS } from './larks.ts';
import { OWLS } from './owls.ts';
import { PIGEONS } from './pigeons.ts';
import { RAPTORS } from './raptors.ts';
import { SEABIRDS } from './seabirds.ts';
import { SWALLOWS } from './swallows.ts';
import { THRUSHES } from './thrushes.ts';
import { TITS } from './tits.ts';
import { WADERS } from './waders.ts';
import { WARBLERS } from './warblers.ts';
import { WILDFOWL } from './wildfowl.ts';
import { WOODPECKERS } from './woodpeckers.ts';

const GROUPS: Record<string, string>[] = [
  CROWS,
  DIVERS,
  FINCHES,
  GAMEBIRDS,
  GULLS,
  HERONS,
  LARKS,
  OWLS,
  PIGEONS,
  RAPTORS,
  SEABIRDS,
  SWALLOWS,
  THRUSHES,
  TITS,
  WADERS,
  WARBLERS,
  WILDFOWL,
  WOODPECKERS,
];

/** Each species id with the description of its best-known plumage. */
export const SPECIES = new Map(GROUPS.flatMap((group) => Object.entries(group)));
