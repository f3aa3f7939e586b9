import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import catalogue from '../../domain/src/catalogue/data/species.json' with { type: 'json' };
import {
  backdropOf,
  drawBrandMark,
  drawGroupSilhouette,
  drawSpecies,
  drawWordmark,
  toSvg,
  type Drawing,
} from '../src/index.ts';
import { SPECIES } from '../src/species/index.ts';

const groups = [...new Set(catalogue.map(({ group }) => group))];
const birds = catalogue.map(({ id, group }) => ({ id, drawing: drawSpecies(id, group) }));

const shapesOf = ({ layers }: Drawing) => layers.flatMap(({ shapes }) => shapes);
const coloursOf = (drawing: Drawing) => [
  ...new Set(shapesOf(drawing).map(({ fill, stroke }) => fill ?? stroke)),
];
const idsWhere = (matches: (drawing: Drawing) => boolean) =>
  birds.filter(({ drawing }) => matches(drawing)).map(({ id }) => id);

/** How far from the centre the farthest painted pixel lies, where 1 is half the drawing's width. */
async function reachOf(drawing: Drawing): Promise<number> {
  const size = 64;
  const alpha = await sharp(Buffer.from(toSvg(drawing)))
    .resize(size)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const offset = (position: number) => ((position + 0.5) / size) * 2 - 1;
  return Math.max(
    ...[...alpha].map((value, index) =>
      value > 24 ? Math.hypot(offset(index % size), offset(Math.floor(index / size))) : 0,
    ),
  );
}

describe('species drawings', () => {
  it('cover exactly the catalogue', () => {
    expect([...SPECIES.keys()].sort()).toEqual(catalogue.map(({ id }) => id).sort());
  });

  it('all differ', () => {
    const lastOwner = new Map(birds.map(({ id, drawing }) => [toSvg(drawing), id]));
    expect(
      birds.filter(({ id, drawing }) => lastOwner.get(toSvg(drawing)) !== id).map(({ id }) => id),
    ).toEqual([]);
  });

  it('hold only finite numbers', () => {
    const pathsOf = ({ layers }: Drawing) =>
      layers.flatMap(({ clip, shapes }) => [...(clip ? [clip] : []), ...shapes.map(({ d }) => d)]);
    expect(idsWhere((drawing) => pathsOf(drawing).some((path) => !/^M[-\d MLCZ]+$/.test(path)))).toEqual([]);
    expect(
      idsWhere((drawing) => shapesOf(drawing).some(({ strokeWidth = 1 }) => !Number.isFinite(strokeWidth))),
    ).toEqual([]);
  });

  it('stay light enough for long lists', () => {
    expect(idsWhere((drawing) => shapesOf(drawing).length > 40)).toEqual([]);
    expect(idsWhere(({ layers }) => layers.filter(({ clip }) => clip).length > 3)).toEqual([]);
  });

  it('fill a circle without crossing it', { timeout: 120_000 }, async () => {
    const reaches = await Promise.all(
      birds.map(async ({ id, drawing }) => ({ id, reach: await reachOf(drawing) })),
    );
    expect(reaches.filter(({ reach }) => reach < 0.88 || reach > 1.01)).toEqual([]);
  });

  it('do not stand a sandy bird on sand', () => {
    expect(backdropOf('anthus-campestris', 'larks')).not.toBe(backdropOf('anthus-petrosus', 'larks'));
  });
});

describe('an unknown species', () => {
  it.each(groups)('is drawn as the silhouette of %s', (group) => {
    expect(drawSpecies('avis-ignota', group)).toEqual(drawGroupSilhouette(group));
    expect(coloursOf(drawGroupSilhouette(group, '#123456'))).toEqual(['#123456']);
  });

  it('looks different in every group', () => {
    expect(new Set(groups.map((group) => toSvg(drawGroupSilhouette(group)))).size).toBe(groups.length);
  });

  it('gets a drawing and a backdrop whatever its id and group', () => {
    const name = fc.oneof(fc.string(), fc.constantFrom('constructor', '__proto__'));
    fc.assert(
      fc.property(name, name, (id, group) => {
        expect(shapesOf(drawSpecies(id, group))).not.toHaveLength(0);
        expect(backdropOf(id, group)).toMatch(/^#[0-9A-F]{6}$/);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('the brand', () => {
  it('takes one colour when given one', () => {
    expect(coloursOf(drawBrandMark()).length).toBeGreaterThan(1);
    expect(coloursOf(drawBrandMark('#FFFFFF'))).toEqual(['#FFFFFF']);
    expect(coloursOf(drawWordmark())).toEqual(['#0A58C8']);
  });
});

describe('toSvg', () => {
  it('is transparent unless given a background', async () => {
    const cornerOf = async (background?: string) => [
      ...(
        await sharp(Buffer.from(toSvg(drawBrandMark(), { background })))
          .raw()
          .toBuffer()
      ).subarray(0, 4),
    ];
    expect(await cornerOf()).toEqual([0, 0, 0, 0]);
    expect(await cornerOf('#FF0000')).toEqual([255, 0, 0, 255]);
  });

  it('keeps markup in a colour as text', () => {
    expect(toSvg(drawWordmark('"/><script>'))).not.toContain('<script');
  });
});
