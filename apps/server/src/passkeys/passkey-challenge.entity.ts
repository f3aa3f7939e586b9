import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('passkey_challenge')
export class PasskeyChallengeEntity {
  @PrimaryColumn('text') challenge!: string;
  /** The registering user, or null for a sign-in challenge. */
  @Column('uuid', { nullable: true }) userId!: string | null;
  @Column('timestamptz') createdAt!: Date;
}
