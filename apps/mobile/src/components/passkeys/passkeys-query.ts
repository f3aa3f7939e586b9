import { queryOptions } from '@tanstack/react-query';
import { fetchPasskeys } from '@/services/api/passkeys';
import { queryClient } from '@/services/query-client';

export const passkeysQuery = queryOptions({ queryKey: ['passkeys'], queryFn: fetchPasskeys });

export const refreshPasskeys = () => queryClient.invalidateQueries({ queryKey: passkeysQuery.queryKey });
