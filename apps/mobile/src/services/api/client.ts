import { errorSchema, SECOND_MS } from '@kievit/domain';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { parts } from '@/platform/parts';
import { useSession } from '@/stores/session';
import { ApiError } from './api-error';

const http = axios.create({ timeout: 15 * SECOND_MS, transitional: { clarifyTimeoutError: true } });

export const serverUrl = (path: string) => parts().apiUrl.replace(/\/$/, '') + path;

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function toApiError({ response, code, message }: AxiosError): ApiError {
  if (!response)
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', message, null);
  const body = errorSchema.safeParse(response.data).data;
  return new ApiError(body?.code ?? 'other', body?.message ?? message, response.status);
}

async function request<Body>(path: string, config: AxiosRequestConfig): Promise<Body> {
  const { token } = useSession.getState();
  const isSameSession = () => useSession.getState().token === token;
  try {
    const { data } = await http.request<Body>({
      ...config,
      url: serverUrl(path),
      headers: Object.assign(authHeaders(), config.headers),
    });
    // An answer for one account must never land in the next one's cache.
    if (token && !isSameSession()) throw new ApiError('signed_out', 'The account changed meanwhile', 401);
    return data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    if (error.response?.status === 401 && isSameSession()) useSession.setState({ token: null });
    throw toApiError(error);
  }
}

const withBody =
  (method: string) =>
  <Body = void>(path: string, data?: unknown, config?: AxiosRequestConfig) =>
    request<Body>(path, { ...config, method, data });

/** The one way to the server. It rejects with an `ApiError`, and a 401 signs the user out. */
export const api = {
  get: <Body>(path: string, params?: object, config?: AxiosRequestConfig) =>
    request<Body>(path, { ...config, params }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
  /** Posts a local JPEG as the multipart field `file`. */
  async postPicture<Body>(path: string, uri: string, config?: AxiosRequestConfig): Promise<Body> {
    const form = new FormData();
    form.append('file', await parts().photoFiles.formPart(uri));
    // Without this header axios labels the form as URL-encoded, which Android refuses to send.
    return request<Body>(path, {
      ...config,
      method: 'POST',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
    });
  },
};
