import { SECOND_MS } from '@kievit/domain';
import type { Identification } from '@kievit/domain/identify';
import { api } from './client';

const TIMEOUT_MS = 10 * SECOND_MS;

export async function identifyPhoto(uri: string): Promise<Identification> {
  // On iOS, axios's `timeout` limits idle time only, so a slow upload would never reach it.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    return await api.postPicture<Identification>('/identify', uri, { signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}
