import { expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { defineStatement } from '../src/database/statement.ts';

it('binds a parameter once, however often the query uses it', () => {
  const bindParameters = defineStatement<{ first: number; second: number }>(
    (getPlaceholder) =>
      sql`SELECT ${getPlaceholder('second')}, ${getPlaceholder('first')}, ${getPlaceholder('second')}`,
  );
  expect(bindParameters({ first: 1, second: 2 })).toMatchObject({
    text: 'SELECT $1, $2, $1',
    values: [2, 1],
  });
});

it('omits a parameter that the query does not use', () => {
  const bindParameters = defineStatement<{ used: number; unused: number }>(
    (getPlaceholder) => sql`SELECT ${getPlaceholder('used')}`,
  );
  expect(bindParameters({ used: 1, unused: 2 }).values).toEqual([1]);
});

it('rejects an interpolated value, which would collide with a placeholder', () => {
  expect(() => defineStatement(() => sql`SELECT ${1}`)).toThrow('interpolated 1 values');
});
