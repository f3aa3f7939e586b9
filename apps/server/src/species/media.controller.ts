import { backdropOf, drawSpecies, toSvg } from '@kievit/artwork';
import { mediaQuerySchema, type MediaQuery } from '@kievit/domain';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import type { Response } from 'express';
import { z } from 'zod';
import { Public } from '../auth/session.guard.ts';
import { ApiFileResponse } from '../http/openapi.ts';
import { SpeciesIdParam } from '../http/params.ts';
import { invalid, notFound } from '../http/refusal.ts';
import { CatalogueService } from './catalogue.service.ts';
import { MediaFiles } from './media-files.ts';

const CACHE_IMMUTABLE = 'public, max-age=31536000, immutable';
const CACHE_ONE_DAY = 'public, max-age=86400';

const SegmentParam = (name: string) => Param(name, { schema: z.string().max(255) });

/** Not rate-limited: scrolling the guide requests hundreds of pictures, and a club shares one IP address. */
@Public()
@SkipThrottle()
@Controller()
export class MediaController {
  constructor(
    private readonly catalogue: CatalogueService,
    private readonly files: MediaFiles,
  ) {}

  @Get('media/:fingerprint/:directory/:name')
  @ApiOperation({ summary: 'Download a plate, photo or sound of the guide' })
  @ApiFileResponse('image/*', 'audio/*')
  async getMedia(
    @SegmentParam('fingerprint') requestedFingerprint: string,
    @SegmentParam('directory') directory: string,
    @SegmentParam('name') name: string,
    @Query({ schema: mediaQuerySchema }) { width }: MediaQuery,
    @Res() response: Response,
  ) {
    const file = `${directory}/${name}`;
    const media = (await this.catalogue.current()).mediaByFile.get(file);
    const fingerprint = media && this.files.getFingerprint(file);
    if (!fingerprint) throw notFound(`media file: ${file}`);
    if (width !== undefined && media.kind === 'sound') {
      throw invalid('invalid', `width ${width} does not apply to the sound ${file}`);
    }

    // A URL from an outdated catalogue still resolves, but its content is not the one that it identifies.
    response.set(
      'Cache-Control',
      requestedFingerprint === fingerprint ? CACHE_IMMUTABLE : 'public, no-cache',
    );
    response.set('ETag', `"${fingerprint}"`);
    if (width === undefined) {
      response.sendFile(this.files.getPath(file), { dotfiles: 'allow' });
    } else {
      const picture = await this.files.resizePicture(file, fingerprint, width);
      response.type('webp').send(picture);
    }
  }

  @Get('species/:speciesId/drawing.svg')
  @ApiOperation({ summary: 'Download the drawing of a species' })
  @ApiFileResponse('image/svg+xml')
  async getDrawing(@SpeciesIdParam() speciesId: string, @Res() response: Response) {
    const { id, group } = await this.catalogue.getSpecies(speciesId);
    const svg = toSvg(drawSpecies(id, group), { background: backdropOf(id, group) });
    response.set('Cache-Control', CACHE_ONE_DAY).type('svg').send(svg);
  }
}
