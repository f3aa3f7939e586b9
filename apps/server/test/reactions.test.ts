import { randomUUID } from 'node:crypto';
import { LIMITS, type Page } from '@kievit/domain';
import type { Comment, Like, Reactions } from '@kievit/domain/feed';
import { beforeEach, describe, expect, it } from 'vitest';
import { Events, type Activity } from '../src/core/events.ts';
import { sql } from '../src/database/database.ts';
import { getFeed, getIds } from './support/feed.ts';
import { befriend, startTestServer, type Account } from './support/index.ts';

const { api, app, database } = await startTestServer();

let activities: Activity[] = [];
app.get(Events).on('activity', (_tx, activity) => Promise.resolve(activities.push(activity)));

let owner: Account;
let anna: Account;
let bas: Account;
let sightingId: string;
let sightingPath: string;
beforeEach(async () => {
  [owner, anna, bas] = await Promise.all([api.signUp('Olga'), api.signUp('Anna'), api.signUp('Bas')]);
  await befriend(owner, anna);
  await befriend(owner, bas);
  sightingId = (await owner.log({ visibility: 'friends' })).id;
  sightingPath = `/sightings/${sightingId}`;
  activities = [];
});

const addLike = (account: Account) => account.put<Reactions>(`${sightingPath}/like`);
const postComment = (account: Account, fields = {}) =>
  account.post<Comment>(`${sightingPath}/comments`, { text: 'Mooi!', ...fields });
const listComments = (account: Account, cursor = '') =>
  account.get<Page<Comment>>(`${sightingPath}/comments?cursor=${cursor}`);
const listLikes = (account: Account, cursor = '') =>
  account.get<Page<Like>>(`${sightingPath}/likes?cursor=${cursor}`);

describe('likes', () => {
  it('counts concurrent likes by one user once', async () => {
    await Promise.all([addLike(anna), addLike(anna)]);
    expect((await getFeed(anna)).items).toMatchObject([{ likeCount: 1, liked: true }]);
  });

  it("removes only the caller's like", async () => {
    await Promise.all([addLike(anna), addLike(bas)]);
    expect(await anna.delete(`${sightingPath}/like`)).toMatchObject({
      likeCount: 1,
      liked: false,
      recentLikers: [{ displayName: 'Bas' }],
    });
  });

  it('lists likers newest first', async () => {
    await addLike(anna);
    await addLike(bas);
    expect((await listLikes(owner)).items.map(({ person }) => person.displayName)).toEqual(['Bas', 'Anna']);
  });

  it('pages likes with equal timestamps without gaps or repeats', async () => {
    await owner.patch(sightingPath, { visibility: 'public' });
    await database.rows(sql`
      WITH liker AS (INSERT INTO app_user (email) SELECT gen_random_uuid() FROM generate_series(1, 35) RETURNING id)
      INSERT INTO sighting_like SELECT ${sightingId}, id, now() FROM liker`);
    const firstPage = await listLikes(owner);
    const secondPage = await listLikes(owner, firstPage.nextCursor ?? '');
    const likerIds = [...firstPage.items, ...secondPage.items].map(({ person }) => person.id);
    expect([likerIds.length, new Set(likerIds).size]).toEqual([35, 35]);
  });

  it('emits one activity to the owner for a repeated like', async () => {
    await addLike(anna);
    await addLike(anna);
    expect(activities).toEqual([{ kind: 'like', actorId: anna.id, sightingId, recipientIds: [owner.id] }]);
  });

  it("emits no activity for the owner's own like", async () => {
    await addLike(owner);
    expect(activities).toEqual([]);
  });
});

describe('comments', () => {
  it('lists comments oldest first', async () => {
    const comments = [await postComment(anna), await postComment(owner)];
    expect((await listComments(bas)).items).toEqual(comments);
  });

  it('stores markup and quotes as plain text', async () => {
    const text = `<b>'t Is "mooi"</b> 🦆`;
    expect(await postComment(anna, { text: ` ${text}\n` })).toMatchObject({ text });
  });

  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(LIMITS.commentLength + 1)],
    ['NUL', 'a\0b'],
  ])('rejects %s text with 400', async (_, text) => {
    expect(await anna.refusal('POST', `${sightingPath}/comments`, { text })).toMatchObject({ status: 400 });
  });

  it('pages comments with equal timestamps without gaps or repeats', async () => {
    const rows = await database.rows<{ id: string }>(sql`
      INSERT INTO comment (sighting_id, user_id, text, created_at)
      SELECT ${sightingId}, ${anna.id}, 'Mooi', now() FROM generate_series(1, 130) RETURNING id`);
    const firstPage = await listComments(owner);
    const secondPage = await listComments(owner, firstPage.nextCursor ?? '');
    expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(rows).sort());
  });

  it('stores one comment and emits one activity for a retry', async () => {
    const id = randomUUID();
    await Promise.all([postComment(anna, { id }), postComment(anna, { id })]);
    expect(getIds((await listComments(owner)).items)).toEqual([id]);
    expect(activities).toEqual([
      { kind: 'comment', actorId: anna.id, sightingId, commentId: id, recipientIds: [owner.id] },
    ]);
  });

  it("rejects the id of another user's comment with 409", async () => {
    const { id } = await postComment(anna);
    expect(await bas.refusal('POST', `${sightingPath}/comments`, { id, text: 'Hoi' })).toMatchObject({
      status: 409,
      code: 'id_taken',
    });
  });

  it("notifies earlier commenters of the owner's reply", async () => {
    await postComment(anna);
    await postComment(owner);
    expect(activities.at(-1)).toMatchObject({ actorId: owner.id, recipientIds: [anna.id] });
  });

  it('does not notify an earlier commenter who lost access', async () => {
    await postComment(anna);
    await owner.delete(`/friends/${anna.id}`);
    await postComment(bas);
    expect(activities.at(-1)).toMatchObject({ actorId: bas.id, recipientIds: [owner.id] });
  });

  it.each([
    { role: 'the author', getAccount: () => anna, expectedStatus: 204, expectedCount: 0 },
    { role: "the sighting's owner", getAccount: () => owner, expectedStatus: 204, expectedCount: 0 },
    { role: 'another friend', getAccount: () => bas, expectedStatus: 404, expectedCount: 1 },
  ])(
    'responds $expectedStatus to a deletion by $role',
    async ({ getAccount, expectedStatus, expectedCount }) => {
      const { id } = await postComment(anna);
      const response = await getAccount().send('DELETE', `${sightingPath}/comments/${id}`);
      expect(response.status).toBe(expectedStatus);
      expect((await listComments(owner)).items).toHaveLength(expectedCount);
    },
  );
});

describe("visibility of Anna's like and comment", () => {
  beforeEach(async () => {
    await addLike(anna);
    await postComment(anna);
  });

  /** Checks every route that exposes the sighting's likes and comments to Bas. */
  async function expectCountsForBas(expected: { likeCount: number; commentCount: number }) {
    const reactions = await bas.get<Reactions>(`${sightingPath}/reactions`);
    expect(reactions).toMatchObject(expected);
    expect(reactions.recentLikers).toHaveLength(expected.likeCount);
    expect((await getFeed(bas)).items).toMatchObject([expected]);
    expect((await listLikes(bas)).items).toHaveLength(expected.likeCount);
    expect((await listComments(bas)).items).toHaveLength(expected.commentCount);
  }

  it.each<[string, () => Promise<unknown>]>([
    ['the viewer blocks her', () => bas.put(`/blocks/${anna.id}`)],
    ['she blocks the viewer', () => anna.put(`/blocks/${bas.id}`)],
    ['the owner blocks her', () => owner.put(`/blocks/${anna.id}`)],
    ['she blocks the owner', () => anna.put(`/blocks/${owner.id}`)],
    ['staff hide her', () => database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${anna.id}`)],
  ])('hides both on a public sighting when %s', async (_, hide) => {
    await owner.patch(sightingPath, { visibility: 'public' });
    await hide();
    await expectCountsForBas({ likeCount: 0, commentCount: 0 });
  });

  it('hides both on a friends-only sighting after unfriending', async () => {
    await owner.delete(`/friends/${anna.id}`);
    await expectCountsForBas({ likeCount: 0, commentCount: 0 });
  });

  it('keeps both on a public sighting after unfriending', async () => {
    await owner.patch(sightingPath, { visibility: 'public' });
    await owner.delete(`/friends/${anna.id}`);
    await expectCountsForBas({ likeCount: 1, commentCount: 1 });
  });

  it('restores both when a private sighting is shared again', async () => {
    await owner.patch(sightingPath, { visibility: 'private' });
    await owner.patch(sightingPath, { visibility: 'friends' });
    await expectCountsForBas({ likeCount: 1, commentCount: 1 });
  });

  it('hides only the comment when staff hide it', async () => {
    await database.rows(sql`UPDATE comment SET hidden_at = now() WHERE user_id = ${anna.id}`);
    await expectCountsForBas({ likeCount: 1, commentCount: 0 });
  });

  it.each([
    ['GET', 'reactions', undefined],
    ['GET', 'likes', undefined],
    ['GET', 'comments', undefined],
    ['PUT', 'like', undefined],
    ['DELETE', 'like', undefined],
    ['POST', 'comments', { text: 'Hoi' }],
  ] as const)('responds 404 to her %s %s after unfriending', async (method, resource, body) => {
    await owner.delete(`/friends/${anna.id}`);
    expect(await anna.refusal(method, `${sightingPath}/${resource}`, body)).toMatchObject({ status: 404 });
  });
});
