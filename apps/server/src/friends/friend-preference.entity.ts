import { Column, Entity, PrimaryColumn } from 'typeorm';

/** What `userId` chose for the sightings of `friendId`. */
@Entity('friend_preference')
export class FriendPreferenceEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('uuid') friendId!: string;
  @Column('boolean') muted!: boolean;
  @Column('boolean') highlights!: boolean;
}
