import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  route: string;
  body: unknown;
  params: unknown;
}

/** Answers by `METHOD /path`: a body, or a function that returns one or throws `refusal(…)`. */
export type FakeRoutes = Record<string, object | null | ((request: FakeRequest) => unknown)>;

class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export const refusal = (status: number, code: string) => new Refusal(status, code);

/** Screen tests only check the phone's side. A route that is not given here is unreachable. */
export const fakeServer = { routes: {} as FakeRoutes, requests: [] as FakeRequest[] };

export async function answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const route = `${config.method?.toUpperCase() ?? ''} ${new URL(config.url ?? '').pathname}`;
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request: FakeRequest = { route, body, params: config.params };
  fakeServer.requests.push(request);

  const handler = fakeServer.routes[route];
  if (handler === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const response = (status: number, data: unknown) => ({ status, data, statusText: '', headers: {}, config });
  try {
    return response(
      200,
      typeof handler === 'function' ? await (handler as (request: FakeRequest) => unknown)(request) : handler,
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new AxiosError(
      error.code,
      undefined,
      config,
      undefined,
      response(error.status, { code: error.code, message: error.code }),
    );
  }
}
