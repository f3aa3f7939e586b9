import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Controller, Get, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { UserId } from '../auth/session.guard.ts';
import { ExportsService } from './exports.service.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

/** Unlike `StreamableFile`, `pipeline` destroys the socket on an error, so a truncated file never looks complete. */
async function sendAttachment(response: Response, fileName: string, content: Readable): Promise<void> {
  try {
    await pipeline(content, response.attachment(fileName));
  } catch (error) {
    const isClientAbort = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientAbort) throw error;
  }
}

@Controller('me')
export class ExportsController {
  constructor(private readonly exportsService: ExportsService) {}

  @Get('export.csv')
  @ApiOperation({ summary: 'Export own sightings as CSV' })
  @ApiProduces('text/csv')
  @ApiOkResponse({ description: "The caller's sightings, oldest first", schema: BINARY_SCHEMA })
  async downloadCsv(@UserId() userId: string, @Res() response: Response) {
    await sendAttachment(response, 'kievit.csv', await this.exportsService.createCsvStream(userId));
  }

  @Get('export.zip')
  @ApiOperation({ summary: 'Export the whole account as a ZIP archive' })
  @ApiProduces('application/zip')
  @ApiOkResponse({
    description: 'All data stored about the caller, as JSON and photos',
    schema: BINARY_SCHEMA,
  })
  async downloadArchive(@UserId() userId: string, @Res() response: Response) {
    await sendAttachment(response, 'kievit.zip', await this.exportsService.createArchiveStream(userId));
  }
}
