import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

const API_DESCRIPTION = new DocumentBuilder()
  .setTitle('Kievit API')
  .setVersion('1')
  .setDescription(
    'Lists return {items, nextCursor} and accept ?cursor. Errors return {code, message}. ' +
      'Status 404 also covers resources that the caller may not see.',
  )
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .build();

/** Serves the OpenAPI document at /openapi.json. It is generated on first request, to keep start-up fast. */
export function serveOpenApiDocument(app: INestApplication): void {
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, API_DESCRIPTION), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
