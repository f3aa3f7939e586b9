import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { refreshCups } from './cup-queries';

export const useCupRefresh = () => usePullToRefresh({ refetch: refreshCups });
