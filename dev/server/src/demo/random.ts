import { hash } from 'node:crypto';

/** The same words always give the same UUID, which is what makes seeding twice harmless. */
export function demoId(...words: (string | number)[]): string {
  return hash('sha256', words.join('/')).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Repeatable chance: the same seed gives the same draws. */
export function seededChance(...seed: (string | number)[]) {
  let draws = 0;
  const next = () => hash('md5', `${seed.join('/')}/${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const weighted = <Item>(items: readonly Item[], weightOf: (item: Item) => number): Item => {
    let left = next() * items.reduce((sum, item) => sum + weightOf(item), 0);
    const chosen = items.find((item) => (left -= weightOf(item)) < 0) ?? items.at(-1);
    if (chosen === undefined) throw new Error('There is nothing to choose from');
    return chosen;
  };
  return {
    next,
    weighted,
    pick: <Item>(items: readonly Item[]) => weighted(items, () => 1),
    between: (min: number, max: number) => min + Math.floor(next() * (max - min + 1)),
    happens: (probability: number) => next() < probability,
  };
}

export type Chance = ReturnType<typeof seededChance>;
