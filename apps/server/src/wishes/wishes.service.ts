import type { Page, Wish } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { notFound } from '../http/refusal.ts';
import { SpeciesEntity } from '../species/species.entity.ts';
import { WishBirdEntity } from './wish-bird.entity.ts';

@Injectable()
export class WishesService {
  constructor(
    @InjectRepository(WishBirdEntity) private readonly wishes: Repository<WishBirdEntity>,
    private readonly clock: Clock,
  ) {}

  async list(userId: string): Promise<Page<Wish>> {
    const rows = await this.wishes.find({ where: { userId }, order: { addedAt: 'DESC' } });
    return {
      items: rows.map(({ speciesId, addedAt }) => ({ speciesId, addedAt: addedAt.toISOString() })),
      nextCursor: null,
    };
  }

  async add(userId: string, speciesId: string): Promise<void> {
    if (!(await this.wishes.manager.existsBy(SpeciesEntity, { id: speciesId }))) throw notFound('species');
    await this.wishes
      .createQueryBuilder()
      .insert()
      .values({ userId, speciesId, addedAt: this.clock.now() })
      .orIgnore()
      .execute();
  }

  async remove(userId: string, speciesId: string): Promise<void> {
    await this.wishes.delete({ userId, speciesId });
  }
}
