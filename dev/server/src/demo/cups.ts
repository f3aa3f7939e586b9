import { addDays, amsterdamYear, MINUTE_MS, TIME_ZONE } from '@kievit/domain';
import { getPresetPeriod, type CupPeriod, type CupType } from '@kievit/domain/cups';
import { Events } from '@kievit/server/core/events';
import { CupMemberEntity } from '@kievit/server/cups/cup-member.entity';
import { CupEntity } from '@kievit/server/cups/cup.entity';
import { Database, sql, type Transaction } from '@kievit/server/database/database';
import { BIRDERS, type Birder } from './birders.ts';
import { demoId } from './random.ts';
import type { DemoRun, DemoStep } from './step.ts';

const { sanne, joris, noor, pieter, lotte, daan, zoe, bram, femke, henk } = BIRDERS;

interface DemoCup extends CupPeriod {
  name: string;
  type: CupType;
  /** The first member is the organiser. */
  members: Birder[];
  invitees?: Birder[];
}

/** The periods are relative to `now`, so every week, month and year adds new cups. */
function listDemoCups(now: Date): DemoCup[] {
  const sunday = getPresetPeriod('weekend', now).endDate;
  const monthName = now.toLocaleString('nl-NL', { month: 'long', timeZone: TIME_ZONE });
  const buildYearCup = (year: number): DemoCup => ({
    name: `Big Year ${year}`,
    type: 'mostSpecies',
    startDate: `${year}-01-01`,
    endDate: `${year}-12-31`,
    members: [joris, sanne, noor, pieter, daan, bram, henk, femke],
  });
  return [
    buildYearCup(amsterdamYear(now) - 1),
    buildYearCup(amsterdamYear(now)),
    {
      name: `Zeldzaam in ${monthName}`,
      type: 'rarest',
      ...getPresetPeriod('month', now),
      members: [sanne, joris, lotte, daan, zoe],
      invitees: [noor],
    },
    {
      name: 'Weeksprint',
      type: 'mostSpecies',
      startDate: addDays(sunday, -13),
      endDate: addDays(sunday, -7),
      members: [sanne, joris, noor, lotte, daan, zoe],
    },
    {
      name: 'Polderweekend',
      type: 'mostSpecies',
      startDate: addDays(sunday, 6),
      endDate: addDays(sunday, 7),
      members: [noor, sanne, joris],
      invitees: [lotte],
    },
    {
      name: 'Waddenweek',
      type: 'rarest',
      startDate: addDays(sunday, 1),
      endDate: addDays(sunday, 7),
      members: [pieter, lotte, henk],
      invitees: [sanne, joris],
    },
  ];
}

async function insertCup(
  tx: Transaction,
  demoCup: DemoCup,
  { server, now, active, isFirstRun }: DemoRun,
): Promise<void> {
  const { members, invitees = [], ...fields } = demoCup;
  const listActiveIds = (birders: Birder[]) =>
    birders.filter((birder) => active.includes(birder)).map(({ id }) => id);
  const memberIds = listActiveIds(members);
  const inviteeIds = listActiveIds(invitees);
  const [ownerId] = memberIds;
  const cupId = demoId('cup', fields.name, fields.startDate);
  // The key outlives the cup, so a cup that a developer deleted is not inserted again.
  const newKey = await tx.row(sql`
    INSERT INTO seeded_key (table_name, key) VALUES ('cup', ${cupId}) ON CONFLICT DO NOTHING RETURNING key`);
  if (!newKey || !ownerId) return;

  await tx.manager.insert(CupEntity, { id: cupId, ownerId, ...fields });
  for (const [index, userId] of memberIds.entries()) {
    const joinedAt = new Date(now.getTime() - (memberIds.length - index) * MINUTE_MS);
    await tx.manager.insert(CupMemberEntity, { cupId, userId, status: 'joined', joinedAt });
  }
  for (const userId of inviteeIds)
    await tx.manager.insert(CupMemberEntity, { cupId, userId, status: 'invited' });
  // On the first run, seedInbox inserts backdated entries instead.
  if (!isFirstRun) {
    await server.app
      .get(Events)
      .emit(tx, 'activity', { kind: 'cupInvite', actorId: ownerId, cupId, recipientIds: inviteeIds });
  }
}

export const seedCups: DemoStep = async (run) => {
  for (const demoCup of listDemoCups(run.now)) {
    await run.server.app.get(Database).transaction((tx) => insertCup(tx, demoCup, run));
  }
};
