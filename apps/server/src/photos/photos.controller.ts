import { photoQuerySchema, photoSchema, type PhotoQuery } from '@kievit/domain';
import { Controller, Get, Post, Query, Res } from '@nestjs/common';
import { ApiCreatedResponse, ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { UserId } from '../auth/session.guard.ts';
import { ApiFileResponse } from '../http/openapi.ts';
import { IdParam } from '../http/params.ts';
import { AcceptsPhoto, PhotoBytes } from './photo-upload.ts';
import { PhotosService } from './photos.service.ts';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post()
  @ApiOperation({ summary: 'Upload a photo of at most 15 MB and 50 megapixels' })
  @AcceptsPhoto()
  @ApiCreatedResponse({ standardSchema: photoSchema })
  uploadPhoto(@UserId() userId: string, @PhotoBytes() bytes: Buffer) {
    return this.photos.store(userId, bytes);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Download a photo' })
  @ApiFileResponse('image/jpeg')
  async downloadPhoto(
    @UserId() viewerId: string,
    @IdParam() id: string,
    @Query({ schema: photoQuerySchema }) { size }: PhotoQuery,
    @Res() response: Response,
  ) {
    const file = await this.photos.fileFor(viewerId, id, size);
    // A cached copy is checked on every use, so that losing access takes effect at once.
    response.set('Cache-Control', 'private, no-cache').sendFile(file, { dotfiles: 'allow' });
  }
}
