import { Injectable } from '@nestjs/common';
import type { Pool, PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import {
  DataSource,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  type QueryDeepPartialEntity,
  type QueryRunner,
} from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';
import { getStatementName, type PreparedQuery } from './statement.ts';

export { empty, join, raw, type Sql } from 'sql-template-tag';
export { sql };

const MAX_TRANSACTION_ATTEMPTS = 3;
const DEADLOCK_DETECTED = '40P01';

/** The SQLSTATE of a failed query. TypeORM and `pg` both store it in `code`. */
export const getSqlState = (error: unknown) =>
  error instanceof Error && 'code' in error ? error.code : undefined;

type RunnerWork<Result> = (runner: QueryRunner) => Promise<Result>;

/** TypeORM's entity manager for plain reads and writes, and composable SQL for the rest. */
export abstract class Queries {
  abstract readonly manager: EntityManager;

  protected abstract withRunner<Result>(work: RunnerWork<Result>): Promise<Result>;

  /** TypeORM cannot name a statement, so `prepared` uses its driver directly. */
  protected abstract getPgClient(): Pool | Promise<PoolClient>;

  rows<Row>({ text, values }: Sql): Promise<Row[]> {
    return this.withRunner(async (runner) => (await runner.query(text, values, true)).records as Row[]);
  }

  async row<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0];
  }

  /** Inserts `rows` with ON CONFLICT DO NOTHING. */
  async insertIfAbsent<Entity extends ObjectLiteral>(
    entity: EntityTarget<Entity>,
    rows: QueryDeepPartialEntity<Entity>[],
  ): Promise<void> {
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(entity)
      .values(rows)
      .orIgnore()
      .updateEntity(false)
      .execute();
  }

  /** For hot queries that take longer to plan than to run. Each distinct text stays on the connection. */
  async prepared<Row>({ text, values, name = getStatementName(text) }: PreparedQuery): Promise<Row[]> {
    const client = await this.getPgClient();
    return (await client.query({ name, text, values })).rows as Row[];
  }
}

/** Use only this inside a transaction: asking the pool for a second connection can deadlock under load. */
export class Transaction extends Queries {
  readonly manager: EntityManager;

  constructor(private readonly runner: QueryRunner) {
    super();
    this.manager = runner.manager;
  }

  /** Makes transactions that name the same key take turns, across servers. */
  async lock(key: string): Promise<void> {
    await this.prepared(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  }

  protected getPgClient(): Promise<PoolClient> {
    return this.runner.connect() as Promise<PoolClient>;
  }

  protected withRunner<Result>(work: RunnerWork<Result>): Promise<Result> {
    return work(this.runner);
  }
}

@Injectable()
export class Database extends Queries {
  readonly manager: EntityManager;

  constructor(private readonly dataSource: DataSource) {
    super();
    this.manager = dataSource.manager;
  }

  /** Runs `work` again if PostgreSQL aborts it to resolve a deadlock, so effects outside `tx` must come last. */
  async transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.withRunner((runner) =>
          runner.manager.transaction(() => work(new Transaction(runner))),
        );
      } catch (error) {
        if (getSqlState(error) !== DEADLOCK_DETECTED || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  protected getPgClient(): Pool {
    return (this.dataSource.driver as PostgresDriver).master as Pool;
  }

  protected async withRunner<Result>(work: RunnerWork<Result>): Promise<Result> {
    const runner = this.dataSource.createQueryRunner();
    try {
      return await work(runner);
    } finally {
      await runner.release();
    }
  }
}
