import { appPaths, idSchema, LANGUAGES, type Language } from '@kievit/domain';
import { Controller, Get, Header, HttpStatus, Inject, Param, Res } from '@nestjs/common';
import { ApiOperation, ApiQuery } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../auth/session.guard.ts';
import { ApiFileResponse } from '../http/openapi.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { PageLanguage } from './page-language.ts';
import { renderBrokenInvitePage, renderInvitePage, renderLegalPage } from './templates.ts';
import { PRIVACY_TEXTS } from './texts/privacy.ts';
import { TERMS_TEXTS } from './texts/terms.ts';

@Public()
@Controller()
@ApiFileResponse('text/html')
@ApiQuery({ name: 'language', enum: LANGUAGES, required: false })
export class PagesController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get('privacy')
  @ApiOperation({ summary: 'Get the privacy page' })
  getPrivacyPage(@PageLanguage() language: Language) {
    return renderLegalPage(language, '/privacy', PRIVACY_TEXTS[language], this.settings.STAFF_EMAIL);
  }

  @Get('terms')
  @ApiOperation({ summary: 'Get the terms page' })
  getTermsPage(@PageLanguage() language: Language) {
    return renderLegalPage(language, '/terms', TERMS_TEXTS[language], this.settings.STAFF_EMAIL);
  }

  /** Never queries the database, so it cannot reveal who `id` is or whether that user exists. */
  @Get('invite/:id')
  @ApiOperation({ summary: 'Get the page that opens an invite link in the app' })
  @Header('X-Robots-Tag', 'noindex')
  getInvitePage(
    @PageLanguage() language: Language,
    @Param('id') id: string,
    @Res({ passthrough: true }) response: Response,
  ) {
    const path = appPaths.invite(encodeURIComponent(id));
    if (idSchema.safeParse(id).success) return renderInvitePage(language, path);
    response.status(HttpStatus.NOT_FOUND);
    return renderBrokenInvitePage(language, path);
  }
}
