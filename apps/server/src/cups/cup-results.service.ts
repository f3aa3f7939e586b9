import type { Page, PageQuery } from '@kievit/domain';
import type { Cup, CupBreakdown, CupSummary, MissingSpecies } from '@kievit/domain/cups';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { toPage } from '../http/paging.ts';
import { notFound } from '../http/refusal.ts';
import { CupFinishService } from './cup-finish.service.ts';
import { findBreakdown, findMissingSpecies, type MemberKey } from './cup-species.query.ts';
import { selectCup, selectCupPage, selectVisibleCups } from './cup.view.ts';

/** Reads cups. A viewer who is neither a member nor an invitee gets a 404. */
@Injectable()
export class CupResultsService {
  constructor(
    private readonly database: Database,
    private readonly finishService: CupFinishService,
    private readonly clock: Clock,
  ) {}

  async listCups(viewerId: string, { cursor }: PageQuery): Promise<Page<CupSummary>> {
    await this.finishService.finishEndedCupsOfUser(viewerId);
    const rows = await this.database.prepared<CupSummary & { endsAt: Date }>(
      selectCupPage(viewerId, this.clock.now(), cursor),
    );
    const { items, nextCursor } = toPage(rows, ({ endsAt, id }) => [endsAt, id]);
    return { items: items.map(({ endsAt, ...cup }) => cup), nextCursor };
  }

  async getCup(viewerId: string, cupId: string): Promise<Cup> {
    await this.finishService.finishEndedCupsOfUser(viewerId);
    const [cup] = await this.database.prepared<Cup>(selectCup(viewerId, this.clock.now(), cupId));
    if (!cup) throw notFound('cup');
    return cup;
  }

  async getBreakdown(viewerId: string, member: MemberKey): Promise<CupBreakdown> {
    await this.assertCupVisible(viewerId, member.cupId);
    const breakdown = await findBreakdown(this.database, viewerId, member);
    if (!breakdown) throw notFound('cup member');
    return breakdown;
  }

  async listMissingSpecies(viewerId: string, cupId: string): Promise<Page<MissingSpecies>> {
    await this.assertCupVisible(viewerId, cupId);
    return { items: await findMissingSpecies(this.database, viewerId, cupId), nextCursor: null };
  }

  private async assertCupVisible(viewerId: string, cupId: string): Promise<void> {
    const cup = await this.database.row(
      sql`SELECT FROM (${selectVisibleCups(viewerId)}) c WHERE c.id = ${cupId}`,
    );
    if (!cup) throw notFound('cup');
  }
}
