import { describe, expect, it } from 'vitest';
import { PALETTE } from '../src/palette.ts';
import { PLANS } from '../src/plans/index.ts';
import { parsePlumage } from '../src/plumage.ts';

describe('parsePlumage', () => {
  it('reads the plan, colours, sizes and shapes', () => {
    expect(parsePlumage('finch upper:olive bill=1.2 bill=crossed tail=forked')).toEqual({
      plan: PLANS.finch,
      colours: { upper: PALETTE.olive },
      sizes: { bill: 1.2 },
      billShape: 'crossed',
      tailShape: 'forked',
      backColour: PALETTE.olive,
    });
  });

  it('lets a species recolour and drop the marks of a relative', () => {
    const { plan, colours } = parsePlumage('@parus-major hood:navy tie:none');
    expect(plan).toBe(PLANS.tit);
    expect(colours).toMatchObject({ hood: PALETTE.navy, cheek: PALETTE.white });
    expect(colours).not.toHaveProperty('tie');
  });

  it('keeps a recoloured mark in its place in the paint order', () => {
    expect(Object.keys(parsePlumage('tit hood:black cheek:white hood:navy').colours)).toEqual([
      'hood',
      'cheek',
    ]);
  });

  it.each(['dodo', 'hood:tartan', 'hat:black', 'bill=long', '@avis-ignota'])('refuses "%s"', (word) => {
    expect(() => parsePlumage(`tit ${word}`)).toThrow(`Unknown word "${word}"`);
  });
});
