import { errorSchema } from '@kievit/domain';
import type { INestApplication } from '@nestjs/common';
import { ApiOkResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

const API_DESCRIPTION = new DocumentBuilder()
  .setTitle('Kievit API')
  .setVersion('1')
  .setDescription(
    'Lists return {items, nextCursor} and accept ?cursor. Errors return {code, message}. ' +
      'Status 404 also covers resources that the caller may not see.',
  )
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: '4XX',
    description:
      '400 invalid, 401 no valid token, 404 not found, 409 conflict, 413 too large, 429 too many requests',
    standardSchema: errorSchema,
  })
  .build();

/** Documents a 200 response whose body is not JSON. */
export function ApiFileResponse(...contentTypes: string[]) {
  const schema = { type: 'string', format: 'binary' };
  return ApiOkResponse({ content: Object.fromEntries(contentTypes.map((type) => [type, { schema }])) });
}

/** Serves the OpenAPI document at /openapi.json. It is generated on first request, to keep start-up fast. */
export function serveOpenApiDocument(app: INestApplication): void {
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, API_DESCRIPTION), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
