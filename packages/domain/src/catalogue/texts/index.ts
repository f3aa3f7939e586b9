import type { SpeciesDescription } from '../../contracts/species.ts';
import crows from './crows.json' with { type: 'json' };
import divers from './divers.json' with { type: 'json' };
import finches from './finches.json' with { type: 'json' };
import gamebirds from './gamebirds.json' with { type: 'json' };
import gulls from './gulls.json' with { type: 'json' };
import herons from './herons.json' with { type: 'json' };
import larks from './larks.json' with { type: 'json' };
import owls from './owls.json' with { type: 'json' };
import pigeons from './pigeons.json' with { type: 'json' };
import raptors from './raptors.json' with { type: 'json' };
import seabirds from './seabirds.json' with { type: 'json' };
import swallows from './swallows.json' with { type: 'json' };
import thrushes from './thrushes.json' with { type: 'json' };
import tits from './tits.json' with { type: 'json' };
import waders from './waders.json' with { type: 'json' };
import warblers from './warblers.json' with { type: 'json' };
import wildfowl from './wildfowl.json' with { type: 'json' };
import woodpeckers from './woodpeckers.json' with { type: 'json' };

/** The model-written guide texts as shipped, by species id. */
export const BUNDLED_DESCRIPTIONS: Record<string, SpeciesDescription> = {
  ...crows,
  ...divers,
  ...finches,
  ...gamebirds,
  ...gulls,
  ...herons,
  ...larks,
  ...owls,
  ...pigeons,
  ...raptors,
  ...seabirds,
  ...swallows,
  ...thrushes,
  ...tits,
  ...waders,
  ...warblers,
  ...wildfowl,
  ...woodpeckers,
};
