import { emailSchema, LANGUAGES, signInCodeSchema, type Language } from '@kievit/domain';
import { Body, Controller, Get, HttpCode, Post, Res } from '@nestjs/common';
import { ApiConsumes, ApiOperation, ApiQuery } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { AccountDeletionService } from '../account/account-deletion.service.ts';
import { Public } from '../auth/session.guard.ts';
import { ApiFileResponse } from '../http/openapi.ts';
import { SignInAttempt } from '../http/rate-limit.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import { PageLanguage } from './page-language.ts';
import { renderDeletionCodeForm, renderDeletionEmailForm, renderDeletionReceipt } from './templates.ts';
import { DELETION_TEXTS } from './texts/deletion.ts';

// These accept any text, so that an invalid value is returned in the form instead of as a JSON error.
const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = emailFormSchema.extend({ code: z.string() });

function parseField(name: 'email' | 'code', schema: z.ZodType<string>, value: string): string {
  const result = schema.safeParse(value);
  if (!result.success) throw invalid(`invalid_${name}`, `${name} is malformed.`);
  return result.data;
}

/** Returns the status and form message for an expected error, and rethrows any other. */
function describeFormError(error: unknown, language: Language): { status: number; message: string } {
  if (!(error instanceof Refusal)) throw error;
  const messageByCode: Record<string, string> = DELETION_TEXTS[language].errors;
  const message = messageByCode[error.body.code];
  if (!message) throw error;
  return { status: error.getStatus(), message };
}

/** Account deletion without the app, which Google Play requires. It needs no JavaScript or cookies. */
@Public()
@Controller('delete-account')
@ApiConsumes('application/x-www-form-urlencoded')
@ApiFileResponse('text/html')
@ApiQuery({ name: 'language', enum: LANGUAGES, required: false })
export class DeletionPageController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Get()
  @ApiOperation({ summary: 'Get the account deletion form' })
  getEmailForm(@PageLanguage() language: Language) {
    return renderDeletionEmailForm(language);
  }

  @SignInAttempt()
  @Post()
  @ApiOperation({ summary: 'Mail an account deletion code' })
  @HttpCode(200)
  async submitEmailForm(
    @PageLanguage() language: Language,
    @Body({ schema: emailFormSchema }) form: z.infer<typeof emailFormSchema>,
    @Res({ passthrough: true }) response: Response,
  ) {
    try {
      const email = parseField('email', emailSchema, form.email);
      await this.deletion.sendDeletionCode(email, language);
      return renderDeletionCodeForm(language, email);
    } catch (error) {
      const { status, message } = describeFormError(error, language);
      response.status(status);
      return renderDeletionEmailForm(language, form.email, message);
    }
  }

  @SignInAttempt()
  @Post('confirm')
  @ApiOperation({ summary: 'Delete an account with its mailed code' })
  @HttpCode(200)
  async submitCodeForm(
    @PageLanguage() language: Language,
    @Body({ schema: codeFormSchema }) form: z.infer<typeof codeFormSchema>,
    @Res({ passthrough: true }) response: Response,
  ) {
    try {
      const email = parseField('email', emailSchema, form.email);
      const code = parseField('code', signInCodeSchema, form.code.replaceAll(' ', ''));
      await this.deletion.closeAccountByCode(email, code);
      return renderDeletionReceipt(language);
    } catch (error) {
      const { status, message } = describeFormError(error, language);
      response.status(status);
      return renderDeletionCodeForm(language, form.email, message);
    }
  }
}
