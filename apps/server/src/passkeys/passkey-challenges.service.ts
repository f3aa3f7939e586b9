import { MINUTE_MS } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, LessThanOrEqual, MoreThan, Repository } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Jobs } from '../core/jobs.ts';
import { invalid } from '../http/refusal.ts';
import { PasskeyChallengeEntity } from './passkey-challenge.entity.ts';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

/** Stores challenges in the database, so that each is single-use across server processes. */
@Injectable()
export class PasskeyChallengesService {
  constructor(
    @InjectRepository(PasskeyChallengeEntity) private readonly challenges: Repository<PasskeyChallengeEntity>,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.schedule('delete-expired-passkey-challenges', '23 * * * *', () =>
      challenges.delete({ createdAt: LessThanOrEqual(clock.ago(CHALLENGE_TTL_MS)) }),
    );
  }

  /** `userId` is the registering user, or null for a sign-in. */
  async saveChallenge(challenge: string, userId: string | null): Promise<void> {
    await this.challenges.insert({ challenge, userId, createdAt: this.clock.now() });
  }

  /** Commits on its own, so that `challenge` is also consumed when the verification after it fails. */
  async consumeChallenge(challenge: string, userId: string | null): Promise<void> {
    const { affected: deletedRowCount } = await this.challenges.delete({
      challenge,
      userId: userId ?? IsNull(),
      createdAt: MoreThan(this.clock.ago(CHALLENGE_TTL_MS)),
    });
    if (!deletedRowCount)
      throw invalid('invalid_challenge', 'challenge is unknown, expired or already used.');
  }
}
