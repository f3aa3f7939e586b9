import type { MediaKind } from '@kievit/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('species_media')
export class SpeciesMediaEntity {
  @PrimaryGeneratedColumn('identity', { generatedIdentity: 'ALWAYS' }) id!: number;
  @Column('text') speciesId!: string;
  @Column('text') kind!: MediaKind;
  /** Relative to `CONTENT_DIR/media`, such as `photos/parus-major.webp`. */
  @Column('text') file!: string;
  /** Ascending; ties are ordered by `id`. */
  @Column('integer', { default: 0 }) sortOrder!: number;
  @Column('text') captionNl!: string;
  @Column('text') captionEn!: string;
  @Column('text') author!: string;
  @Column('text') licence!: string;
  @Column('boolean') nonCommercial!: boolean;
  @Column('text', { nullable: true }) sourceUrl!: string | null;
  @Column('boolean') edited!: boolean;
  @Column('text') note!: string;
}
