import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('block')
export class BlockEntity {
  @PrimaryColumn('uuid') blockerId!: string;
  @PrimaryColumn('uuid') blockedId!: string;
  @Column('timestamptz') createdAt!: Date;
}
