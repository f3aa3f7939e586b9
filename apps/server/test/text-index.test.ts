import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { listSightings, startTestServer, type Account } from './support/index.ts';

const { api, database } = await startTestServer();

/** Characters of one to four bytes in UTF-8. U+02BC is a letter that resembles a quote. */
const foldedCharacter = fc.constantFrom('a', 'b', '0', 'ß', 'ʼ', '田', '𠮷');
/** A space separates the place from the note. */
const surroundingText = fc.string({ unit: fc.oneof(foldedCharacter, fc.constant(' ')), maxLength: 3 });
const searchTerm = fc.string({ unit: foldedCharacter, minLength: 1, maxLength: 5 });

async function isIndexMatch(text: string, term: string): Promise<boolean> {
  const rows = await database.rows(
    sql`SELECT WHERE build_search_vector('ab', ${text}) @@ build_search_query('ab', ${term})`,
  );
  return rows.length > 0;
}

/** User ids are random, so this takes about 20 accounts. */
async function createAccountsInOneShard(): Promise<[Account, Account]> {
  const accountsByShard = new Map<string | undefined, Account>();
  for (;;) {
    const account = await api.signUp();
    const row = await database.row<{ shard: string }>(sql`SELECT get_search_shard(${account.id}) AS shard`);
    const earlierAccount = accountsByShard.get(row?.shard);
    if (earlierAccount) return [earlierAccount, account];
    accountsByShard.set(row?.shard, account);
  }
}

it('matches every text that contains the term', async () => {
  await fc.assert(
    fc.asyncProperty(surroundingText, searchTerm, surroundingText, async (prefix, term, suffix) => {
      expect(await isIndexMatch(prefix + term + suffix, term)).toBe(true);
    }),
  );
});

it.each(['a', 'tx', 'texas'])('does not match "texel" for the term "%s"', async (term) => {
  expect(await isIndexMatch('texel', term)).toBe(false);
});

it('omits a sighting that has the trigrams of the term in another order', async () => {
  const account = await api.signUp();
  await account.log({ note: 'Exemplaar, latex, pixel' });
  expect(await listSightings(account, 'q=texel')).toEqual([]);
});

it('omits the sightings of another user in the same shard', async () => {
  const [account, otherAccount] = await createAccountsInOneShard();
  const ownSighting = await account.log({ note: 'Kuikens' });
  await otherAccount.log({ note: 'Kuikens', visibility: 'public' });
  expect(await listSightings(account, 'q=kuikens')).toMatchObject([{ id: ownSighting.id }]);
});
