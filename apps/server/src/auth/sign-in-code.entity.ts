import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('sign_in_code')
export class SignInCodeEntity {
  @PrimaryGeneratedColumn('identity', { type: 'bigint', generatedIdentity: 'ALWAYS' }) id!: string;
  @Column('bytea') emailHash!: Buffer;
  @Column('bytea') codeHash!: Buffer;
  @Column('smallint') guesses!: number;
  @Column('timestamptz') createdAt!: Date;
}
