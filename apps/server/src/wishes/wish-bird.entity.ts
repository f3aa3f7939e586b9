import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('wish_bird')
export class WishBirdEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') speciesId!: string;
  @Column('timestamptz') addedAt!: Date;
}
