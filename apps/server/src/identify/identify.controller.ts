import { errorSchema } from '@kievit/domain';
import { identificationSchema } from '@kievit/domain/identify';
import { Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiServiceUnavailableResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { AcceptsPhoto, PhotoBytes } from '../photos/photo-upload.ts';
import { IdentifyService } from './identify.service.ts';

@Controller('identify')
export class IdentifyController {
  constructor(private readonly identifyService: IdentifyService) {}

  @Post()
  @ApiOperation({ summary: 'Suggest up to three species for a photo, without storing it' })
  @HttpCode(HttpStatus.OK)
  @AcceptsPhoto()
  @ApiOkResponse({ standardSchema: identificationSchema })
  @ApiServiceUnavailableResponse({
    standardSchema: errorSchema,
    description: '`recognition_unavailable` without a working model, `recognition_busy` with a full queue',
  })
  identifyPhoto(@UserId() userId: string, @PhotoBytes() bytes: Buffer) {
    return this.identifyService.identifyPhoto(userId, bytes);
  }
}
