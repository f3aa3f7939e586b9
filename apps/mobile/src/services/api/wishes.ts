import type { Page, Wish } from '@kievit/domain';
import type { WishReport } from '@kievit/domain/me';
import { api } from './client';

export const fetchWishes = async () => (await api.get<Page<Wish>>('/me/wishes')).items;
export const setWish = (speciesId: string, wished: boolean) =>
  api[wished ? 'put' : 'delete'](`/me/wishes/${speciesId}`);
export const fetchWishReports = async () => (await api.get<Page<WishReport>>('/me/wishes/reports')).items;
