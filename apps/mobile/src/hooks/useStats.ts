import { useQuery } from '@tanstack/react-query';
import { fetchStats } from '@/services/api/me';
import { keptOffline } from '@/services/query-client';

const OFFLINE_YEAR_COUNT = 20;

export const useStats = (year: number) =>
  useQuery({
    queryKey: ['stats', year],
    queryFn: () => fetchStats(year),
    ...keptOffline(OFFLINE_YEAR_COUNT),
  });
