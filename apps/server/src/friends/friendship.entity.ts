import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('friendship')
export class FriendshipEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') requesterId!: string;
  @Column('uuid') addresseeId!: string;
  @Column('text') status!: 'pending' | 'accepted' | 'declined';
  @Column('timestamptz') updatedAt!: Date;
}
