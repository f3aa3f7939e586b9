import type { Page, Wish } from '@kievit/domain';
import { api } from './client';

export const fetchWishes = async () => (await api.get<Page<Wish>>('/me/wishes')).items;
export const setWish = (speciesId: string, wished: boolean) =>
  api[wished ? 'put' : 'delete'](`/me/wishes/${speciesId}`);
