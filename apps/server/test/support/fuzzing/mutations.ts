import {
  getRequestContentType,
  listBodyFieldNames,
  listParameterNames,
  type ApiDocument,
  type Route,
} from '../openapi.ts';
import {
  BODY_HEADERS,
  buildPictures,
  CURSORS,
  JSON_DOCUMENTS,
  JSON_LITERALS,
  READ_HEADERS,
  URL_COMPONENTS,
} from './malformed-values.ts';
import type { Fields, ValidRequest } from './valid-requests.ts';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const MULTIPART_TYPE = 'multipart/form-data';
const BOUNDARY = 'part-boundary';

/** One deviation from a valid request. URL components and bodies are sent without further encoding. */
export interface Mutation {
  description: string;
  pathParameters?: Record<string, string>;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  encodeBody?: (validBody: Fields) => string | Buffer;
}

const encodeQuery = (fields: Fields) =>
  Object.entries(fields)
    .map(([name, value]) => `${name}=${String(value)}`)
    .join('&');

function encodeMultipart(bytes: Buffer, disposition = 'name="file"; filename="photo.jpg"'): Buffer {
  const header = `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([Buffer.from(header), bytes, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);
}

function encodeValidBody(route: Route, body: Fields): string | Buffer | undefined {
  const contentType = getRequestContentType(route);
  if (contentType === MULTIPART_TYPE) return encodeMultipart(body.file as Buffer);
  if (contentType === FORM_TYPE) return encodeQuery(body);
  return contentType && JSON.stringify(body);
}

/** The key path of every property and array element inside `value`. */
function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Serializes `body` with the JSON source text `literal` at `fieldPath`. It modifies `body`. */
function replaceField(body: Fields, fieldPath: string[], literal: string): string {
  const parent = fieldPath.slice(0, -1).reduce((fields, key) => fields[key] as Fields, body);
  parent[String(fieldPath.at(-1))] = 'PLACEHOLDER';
  return JSON.stringify(body).replace('"PLACEHOLDER"', () => literal);
}

function* generateUrlMutations(route: Route): Generator<Mutation> {
  for (const name of listParameterNames(route, 'path')) {
    for (const value of URL_COMPONENTS)
      yield { description: `{${name}} = ${value}`, pathParameters: { [name]: value } };
  }
  for (const name of listParameterNames(route, 'query')) {
    const repeatedKey = `1&${name}=2`;
    for (const value of [...URL_COMPONENTS, '', repeatedKey, ...(name === 'cursor' ? CURSORS : [])]) {
      yield { description: `?${name}=${value}`, query: { [name]: value } };
    }
  }
}

function* generateProtocolMutations(route: Route): Generator<Mutation> {
  for (const headers of route.requestBody ? BODY_HEADERS : READ_HEADERS) {
    yield { description: `headers ${JSON.stringify(headers)}`, headers };
  }
  if (route.method === 'GET') return;
  for (const text of JSON_DOCUMENTS) {
    yield { description: `body ${text}`, headers: { 'content-type': JSON_TYPE }, encodeBody: () => text };
  }
}

function* generateJsonMutations(fieldNames: string[], validBody?: Fields): Generator<Mutation> {
  const allFields = Object.fromEntries(fieldNames.map((name) => [name, validBody?.[name]]));
  for (const fieldPath of listFieldPaths(allFields)) {
    for (const literal of JSON_LITERALS) {
      yield {
        description: `${fieldPath.join('.')} = ${literal}`,
        encodeBody: (body) => replaceField(body, fieldPath, literal),
      };
    }
  }
}

function* generateFormMutations(fieldNames: string[]): Generator<Mutation> {
  for (const name of fieldNames) {
    for (const value of [...URL_COMPONENTS, '', `1&${name}=2`]) {
      yield {
        description: `${name} = ${value}`,
        encodeBody: (body) => encodeQuery({ ...body, [name]: value }),
      };
    }
  }
}

async function listMultipartMutations(): Promise<Mutation[]> {
  const pictureMutations = [...(await buildPictures())].map(([description, bytes]): Mutation => ({
    description: `picture: ${description}`,
    encodeBody: () => encodeMultipart(bytes),
  }));
  const truncations = [10, 50, 200, -10].map((endOffset): Mutation => ({
    description: `multipart body truncated at byte ${endOffset}`,
    encodeBody: ({ file }) => encodeMultipart(file as Buffer).subarray(0, endOffset),
  }));
  const partMutations = ['', 'name="file"', 'name="other"; filename="a"', 'name="file"; filename="\0"'].map(
    (disposition): Mutation => ({
      description: `part with ${JSON.stringify(disposition)}`,
      encodeBody: ({ file }) => encodeMultipart(file as Buffer, disposition),
    }),
  );
  return [...pictureMutations, ...truncations, ...partMutations];
}

export async function listMutations(
  document: ApiDocument,
  route: Route,
  request: ValidRequest,
): Promise<Mutation[]> {
  const mutations = [...generateUrlMutations(route), ...generateProtocolMutations(route)];
  const contentType = getRequestContentType(route);
  const fieldNames = listBodyFieldNames(document, route);
  if (contentType === JSON_TYPE)
    mutations.push(...generateJsonMutations(fieldNames, await request.createBody?.()));
  if (contentType === FORM_TYPE) mutations.push(...generateFormMutations(fieldNames));
  if (contentType === MULTIPART_TYPE) mutations.push(...(await listMultipartMutations()));
  return mutations;
}

/** Without `mutation`, sends the valid request. */
export async function sendRequest(
  serverUrl: string,
  route: Route,
  request: ValidRequest,
  mutation?: Mutation,
): Promise<Response> {
  const pathParameters = { ...request.pathParameters, ...mutation?.pathParameters };
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) => String(pathParameters[name]));
  const contentType = getRequestContentType(route);
  const validBody = (await request.createBody?.()) ?? {};
  const body = mutation?.encodeBody?.(validBody) ?? encodeValidBody(route, validBody);
  return fetch(`${serverUrl}${path}?${encodeQuery({ ...request.query, ...mutation?.query })}`, {
    method: route.method,
    headers: {
      authorization: `Bearer ${String(request.token)}`,
      ...(contentType && {
        'content-type': contentType === MULTIPART_TYPE ? `${contentType}; boundary=${BOUNDARY}` : contentType,
      }),
      ...mutation?.headers,
    },
    body: Buffer.isBuffer(body) ? new Uint8Array(body) : body,
  });
}
