import type { ApiClient } from './index.ts';

type Content = Record<string, { schema: { $ref?: string; properties?: object } } | undefined>;

interface Operation {
  summary?: string;
  security?: object[];
  parameters?: { name: string; in: 'path' | 'query' }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content } | undefined>;
}

/** The parts of the OpenAPI document that tests read. */
export interface ApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, { properties?: object } | undefined> };
}

export interface Route extends Operation {
  /** The method and path, such as `GET /cups/{id}`. */
  name: string;
  method: Parameters<ApiClient['send']>[0];
  path: string;
}

export const fetchApiDocument = (api: ApiClient) => api.get<ApiDocument>('/openapi.json');

export function listRoutes(document: ApiDocument): Route[] {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([methodKey, operation]) => {
      const method = methodKey.toUpperCase() as Route['method'];
      return { ...operation, name: `${method} ${path}`, method, path };
    }),
  );
}

export function listParameterNames({ parameters = [] }: Route, location: 'path' | 'query'): string[] {
  return parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
}

export const getRequestContentType = (route: Route) => Object.keys(route.requestBody?.content ?? {})[0];

/** The top-level fields of the request body, including the optional ones. */
export function listBodyFieldNames(document: ApiDocument, route: Route): string[] {
  const schema = Object.values(route.requestBody?.content ?? {})[0]?.schema;
  const componentName = schema?.$ref?.split('/').at(-1);
  return Object.keys((componentName ? document.components.schemas[componentName] : schema)?.properties ?? {});
}
