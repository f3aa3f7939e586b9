import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Controller, Get, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { UserId } from '../auth/session.guard.ts';
import { ApiFileResponse } from '../http/openapi.ts';
import { ExportsService } from './exports.service.ts';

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
  @ApiFileResponse('text/csv')
  async downloadCsv(@UserId() userId: string, @Res() response: Response) {
    await sendAttachment(response, 'kievit.csv', await this.exportsService.createCsvStream(userId));
  }

  @Get('export.zip')
  @ApiOperation({ summary: 'Export the whole account as a ZIP archive' })
  @ApiFileResponse('application/zip')
  async downloadArchive(@UserId() userId: string, @Res() response: Response) {
    await sendAttachment(response, 'kievit.zip', await this.exportsService.createArchiveStream(userId));
  }
}
