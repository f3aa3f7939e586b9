import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sighting_like')
export class LikeEntity {
  @PrimaryColumn('uuid') sightingId!: string;
  @PrimaryColumn('uuid') userId!: string;
  @Column('timestamptz') createdAt!: Date;
}
