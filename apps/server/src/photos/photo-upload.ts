import { LIMITS } from '@kievit/domain';
import { applyDecorators, createParamDecorator, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request } from 'express';
import { invalid } from '../http/refusal.ts';

/** Makes a route take one picture as the multipart field `file`. */
export const AcceptsPhoto = () =>
  applyDecorators(
    UseInterceptors(
      FileInterceptor('file', {
        limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1000 },
      }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );

export const PhotoBytes = createParamDecorator((_: unknown, context): Buffer => {
  const { file } = context.switchToHttp().getRequest<Request>();
  if (!file?.size) throw invalid('photo_missing', 'Send the picture as the multipart field "file".');
  return file.buffer;
});
