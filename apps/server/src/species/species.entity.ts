import type { SpeciesFacts, SpeciesGroup, SpeciesStatus } from '@kievit/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The texts are plain columns, so that an editor changes one with a simple UPDATE. */
@Entity('species')
export class SpeciesEntity {
  @PrimaryColumn('text') id!: string;
  @Column('text') sciName!: string;
  @Column('text') nameNl!: string;
  @Column('text') nameEn!: string;
  @Column('text', { array: true }) aliases!: string[];
  @Column('text', { name: 'species_group' }) group!: SpeciesGroup;
  @Column('text') family!: string;
  @Column('integer') taxonOrder!: number;
  @Column('smallint') rarity!: number;
  @Column('text', { array: true }) status!: SpeciesStatus[];
  @Column('text', { nullable: true }) redList!: SpeciesFacts['redList'];
  @Column('text') externalCode!: string;
  @Column('boolean') nestSensitive!: boolean;
  @Column('double precision', { array: true }) monthlyPct!: number[];
  @Column('text') appearanceNl!: string;
  @Column('text') habitatNl!: string;
  @Column('text') statusNl!: string;
  @Column('text') appearanceEn!: string;
  @Column('text') habitatEn!: string;
  @Column('text') statusEn!: string;
}
