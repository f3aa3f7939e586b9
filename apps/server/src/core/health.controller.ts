import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../auth/session.guard.ts';
import { Database, sql } from '../database/database.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Public()
  @Get()
  @ApiOperation({ summary: 'Check that the server can reach its database' })
  @ApiOkResponse({ standardSchema: z.object({ status: z.literal('ok') }) })
  async checkHealth() {
    await this.database.rows(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
