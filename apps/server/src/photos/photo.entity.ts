import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('photo')
export class PhotoEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** The SHA-256 of the uploaded bytes, which identifies a retried upload. Null once the photo has been attached. */
  @Column('bytea', { nullable: true }) uploadHash!: Buffer | null;
  /** A folder inside the media folder, with one file per size. */
  @Column('text') path!: string;
  @Column('integer') width!: number;
  @Column('integer') height!: number;
  @Column('timestamptz') uploadedAt!: Date;
}
