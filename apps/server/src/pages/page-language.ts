import { LANGUAGES, languageSchema, type Language } from '@kievit/domain';
import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

/** The `language` query parameter, else the best match for Accept-Language. Unsupported values give Dutch. */
export const PageLanguage = createParamDecorator((_: unknown, context): Language => {
  const request = context.switchToHttp().getRequest<Request>();
  return languageSchema.catch('nl').parse(request.query.language ?? request.acceptsLanguages(...LANGUAGES));
});
