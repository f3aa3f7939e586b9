import { addDays, amsterdamDay } from '@kievit/domain';
import type { CreatedCup, Cup, CupBreakdown, NewCup } from '@kievit/domain/cups';
import { befriend, type Account } from './api-client.ts';

/** The Amsterdam date `dayOffset` days from today. */
export const getRelativeDate = (dayOffset: number) => addDays(amsterdamDay(Date.now()), dayOffset);

/** An active mostSpecies cup, unless `fields` says otherwise. */
export const buildNewCup = (fields: Partial<NewCup> = {}): NewCup => ({
  name: 'Big Week',
  type: 'mostSpecies',
  startDate: getRelativeDate(-3),
  endDate: getRelativeDate(3),
  inviteeIds: [],
  ...fields,
});

interface CupOptions extends Partial<NewCup> {
  members?: Account[];
  invitees?: Account[];
}

/** Befriends and invites `members` and `invitees`, and lets `members` join in order. Returns the cup's id. */
export async function createCup(
  owner: Account,
  { members = [], invitees = [], ...fields }: CupOptions = {},
): Promise<string> {
  const friends = [...members, ...invitees];
  for (const friend of friends) await befriend(owner, friend);
  const inviteeIds = friends.map(({ id }) => id);
  const { id: cupId } = await owner.post<CreatedCup>('/cups', buildNewCup({ inviteeIds, ...fields }));
  for (const member of members) await member.post(`/cups/${cupId}/join`);
  return cupId;
}

export const getCup = (viewer: Account, cupId: string) => viewer.get<Cup>(`/cups/${cupId}`);

export const getOwnScore = async (member: Account, cupId: string) =>
  (await getCup(member, cupId)).ownResult?.score;

export const getBreakdown = (viewer: Account, cupId: string, member: Account) =>
  viewer.get<CupBreakdown>(`/cups/${cupId}/members/${member.id}`);
