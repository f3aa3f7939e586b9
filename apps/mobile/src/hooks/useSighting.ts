import { useQuery } from '@tanstack/react-query';
import { shownData } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import { buildSightingQuery } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';

/** Any sighting that the user may see, with their own unsent changes applied. */
export function useSighting(id: string) {
  const changes = usePendingChanges();
  const query = useQuery({ ...buildSightingQuery(id), enabled: !changes.has(id) });
  const sighting: LocalSighting | null | undefined = changes.has(id) ? changes.get(id) : shownData(query);
  return { query, sighting, isDeleted: sighting === null };
}
