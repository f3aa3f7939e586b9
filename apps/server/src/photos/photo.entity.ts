import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('photo')
export class PhotoEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** Of the bytes as uploaded, so that a repeated upload gives the same photo. */
  @Column('bytea') uploadHash!: Buffer;
  /** A folder inside the media folder, with one file per size. */
  @Column('text') path!: string;
  @Column('integer') width!: number;
  @Column('integer') height!: number;
  @Column('timestamptz') uploadedAt!: Date;
}
