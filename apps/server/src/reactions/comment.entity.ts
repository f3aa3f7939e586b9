import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('comment')
export class CommentEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') sightingId!: string;
  @Column('uuid') userId!: string;
  @Column('text') text!: string;
  @Column('timestamptz') createdAt!: Date;
  /** Set by staff to hide the comment from everyone. */
  @Column('timestamptz', { nullable: true }) hiddenAt!: Date | null;
}
