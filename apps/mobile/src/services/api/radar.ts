import type { LatLng, Radar, RadarFilter, RadarRadiusKm } from '@kievit/domain';
import { api } from './client';

export type RadarRequest =
  | { mode: 'nationwide'; filter: RadarFilter }
  | ({ mode: 'nearby'; filter: RadarFilter; radiusKm: RadarRadiusKm } & LatLng);

/** A response with the request that produced it. The offline cache stores this shape. */
export interface RadarResult extends Radar {
  request: RadarRequest;
}

export async function fetchRadar(request: RadarRequest): Promise<RadarResult> {
  return { ...(await api.get<Radar>('/radar', request)), request };
}
