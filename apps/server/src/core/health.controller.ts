import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/session.guard.ts';
import { Database, sql } from '../database/database.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Public()
  @Get()
  async check() {
    await this.database.rows(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
