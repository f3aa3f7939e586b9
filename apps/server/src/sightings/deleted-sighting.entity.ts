import { Entity, PrimaryColumn } from 'typeorm';

@Entity('deleted_sighting')
export class DeletedSightingEntity {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('uuid') id!: string;
}
