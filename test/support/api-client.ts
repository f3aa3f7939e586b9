/** Talks to a dev server over HTTP as a user would. API tests, browser tests and the benchmark share it. */
import { randomUUID } from 'node:crypto';
import {
  KM_PER_DEGREE,
  type ErrorBody,
  type LatLng,
  type NewSighting,
  type Page,
  type Photo,
  type Sighting,
  type SignIn,
} from '@kievit/domain';

export const UTRECHT = { lat: 52.0907, lng: 5.1214 };

export const moveNorth = (km: number, { lat, lng }: LatLng = UTRECHT) => ({
  lat: lat + km / KM_PER_DEGREE,
  lng,
});

/** One taxon of each rarity, and one that is rounded in the breeding season. */
export const BIRD = {
  greyHeron: 'ardea-cinerea',
  lapwing: 'vanellus-vanellus',
  greatTit: 'parus-major',
  bluethroat: 'luscinia-svecica',
  rarity2: 'luscinia-svecica',
  rarity3: 'falco-columbarius',
  rarity4: 'falco-vespertinus',
  rarity5: 'oxyura-leucocephala',
  nestSensitive: 'bubo-bubo',
} as const;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export const newSighting = (fields: Partial<NewSighting> = {}): NewSighting => ({
  id: randomUUID(),
  speciesId: BIRD.greyHeron,
  observedAt: new Date().toISOString(),
  ...UTRECHT,
  count: 1,
  visibility: 'public',
  ...fields,
});

export function formWithFile(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** The raw response, whatever its status. */
  send(
    method: Method,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
  }

  /** The status and error body of a request that is expected to be refused. */
  async refusal(
    method: Method,
    path: string,
    body?: unknown,
  ): Promise<{ status: number } & Partial<ErrorBody>> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    return { status: response.status, ...(response.ok ? {} : (JSON.parse(text) as ErrorBody)) };
  }

  get = <Body>(path: string) => this.json<Body>('GET', path);
  post = <Body>(path: string, body?: unknown) => this.json<Body>('POST', path, body);
  put = <Body>(path: string, body?: unknown) => this.json<Body>('PUT', path, body);
  patch = <Body>(path: string, body?: unknown) => this.json<Body>('PATCH', path, body);
  delete = <Body>(path: string) => this.json<Body>('DELETE', path);

  /** Logs a public Grey Heron in Utrecht, now, unless told otherwise. */
  log = (fields?: Partial<NewSighting>) => this.post<Sighting>('/sightings', newSighting(fields));
  upload = (bytes: Uint8Array) => this.post<Photo>('/photos', formWithFile(bytes));

  async latestCode(email: string): Promise<string> {
    const { items } = await this.get<{ items: { text: string }[] }>(
      `/dev/mail?to=${encodeURIComponent(email)}`,
    );
    const code = /\b\d{6}\b/.exec(items[0]?.text ?? '')?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }

  async signIn(email: string): Promise<Account> {
    await this.post('/auth/code/request', { email });
    const code = await this.latestCode(email);
    const { token, user } = await this.post<SignIn>('/auth/code/verify', { email, code, language: 'en' });
    return Object.assign(new ApiClient(this.url, token), { id: user.id, email: user.email });
  }

  /** A new English-speaking account with that display name. */
  async signUp(displayName = 'Test Birder'): Promise<Account> {
    const account = await this.signIn(`${randomUUID()}@kievit.example`);
    await account.patch('/me', { displayName });
    return account;
  }

  private async json<Body>(method: Method, path: string, body?: unknown): Promise<Body> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Body;
  }
}

export type Account = ApiClient & { id: string; email: string };

export async function befriend(requester: Account, addressee: Account): Promise<void> {
  const { id } = await requester.post<{ id: string }>('/friends/requests', { userId: addressee.id });
  await addressee.post(`/friends/requests/${id}/accept`);
}

/** The first page of the account's own sightings. */
export const listSightings = async (account: Account, query = '') =>
  (await account.get<Page<Sighting>>(`/me/sightings?${query}`)).items;
