import { MINUTE_MS, type Photo, type PhotoSize } from '@kievit/domain';
import { api, authHeaders, serverUrl } from './client';

/** Long enough for 2 MB on the weak signal of a nature reserve. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export const uploadPhoto = (uri: string) =>
  api.postPicture<Photo>('/photos', uri, { timeout: UPLOAD_TIMEOUT_MS });

export const photoSource = (id: string, size: PhotoSize) => ({
  uri: serverUrl(`/photos/${id}?size=${size}`),
  headers: authHeaders(),
});
