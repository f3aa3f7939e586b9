import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('passkey')
export class PasskeyEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** Unpadded base64url. */
  @Column('text') credentialId!: string;
  /** COSE-encoded. */
  @Column('bytea') publicKey!: Buffer;
  /** An unsigned 32-bit counter, which overflows `integer`. The driver returns `bigint` as a string. */
  @Column('bigint') signatureCount!: string;
  /** Identifies the credential manager. It is self-reported, so it serves only as a label. */
  @Column('uuid') aaguid!: string;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) lastUsedAt!: Date | null;
}
