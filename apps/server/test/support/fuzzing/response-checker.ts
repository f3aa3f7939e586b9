import { errorSchema } from '@kievit/domain';
import { z } from 'zod';
import type { ApiDocument, Route } from '../openapi.ts';

function convertSchema(document: ApiDocument, schema: object): z.ZodType {
  // zod resolves references only under `definitions`.
  const source = JSON.stringify({ ...schema, definitions: document.components.schemas });
  const jsonSchema = JSON.parse(
    source.replaceAll('#/components/schemas/', '#/definitions/'),
  ) as z.core.JSONSchema.JSONSchema;
  return z.fromJSONSchema(jsonSchema, { defaultTarget: 'openapi-3.0' });
}

/**
 * Returns a function that describes what is wrong with a response of `route`. It returns null for a 4xx
 * `{code, message}`, and for a response that matches the OpenAPI document.
 */
export function createResponseChecker(document: ApiDocument, route: Route) {
  const isHtmlPage = route.responses['200']?.content?.['text/html'] !== undefined;
  const schemasByStatus = new Map<number, z.ZodType>();
  for (const [status, response] of Object.entries(route.responses)) {
    const schema = response?.content?.['application/json']?.schema;
    if (schema) schemasByStatus.set(Number(status), convertSchema(document, schema));
  }

  return async (response: Response): Promise<string | null> => {
    const { status, headers } = response;
    const body = await response.text();
    const isClientError = status >= 400 && status < 500;
    if (!isClientError && !route.responses[status]) return `undocumented status ${status}`;
    if (isHtmlPage && headers.get('content-type')?.startsWith('text/html')) return null;

    const schema = isClientError ? errorSchema : schemasByStatus.get(status);
    if (!schema) return null;
    if (!headers.get('content-type')?.startsWith('application/json')) return `status ${status} without JSON`;
    const { error } = schema.safeParse(JSON.parse(body));
    return error ? `status ${status} with an invalid body: ${z.prettifyError(error)}` : null;
  };
}
