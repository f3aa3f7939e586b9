import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMe } from '@/hooks/useMe';
import { showStorageError } from '@/lib/outbox-messages';
import {
  INITIAL_PREFERENCE,
  visibilityPreferenceSchema,
  type VisibilityPreference,
} from '@/lib/visibility-policy';
import { accountKey, readStored, storeEssential } from '@/services/storage';

const QUERY_KEY = ['visibility-preference'];

export function useVisibilityPreference() {
  const client = useQueryClient();
  const storageKey = accountKey(useMe().id, 'visibility');
  const { data: preference = INITIAL_PREFERENCE } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () =>
      visibilityPreferenceSchema.catch(INITIAL_PREFERENCE).parse(await readStored(storageKey)),
    networkMode: 'always',
    staleTime: 'static',
  });

  function savePreference(newPreference: VisibilityPreference): void {
    client.setQueryData(QUERY_KEY, newPreference);
    storeEssential(storageKey, newPreference).catch(showStorageError);
  }

  return { preference, savePreference };
}
