import { useQuery } from '@tanstack/react-query';
import { shownData } from '@/components/ui';
import type { LocalSighting } from '@/lib/logbook';
import { buildSightingQuery } from '@/services/logbook-cache';
import { useOutboxEntries, usePendingChanges } from '@/services/outbox';

/** Any sighting that the user may see, with their own unsent changes applied. */
export function useSighting(id: string) {
  const operation = useOutboxEntries().find((entry) => entry.sighting.id === id)?.operation;
  const pendingSighting = usePendingChanges().get(id);
  const query = useQuery({ ...buildSightingQuery(id), enabled: operation === undefined });
  const sighting: LocalSighting | null | undefined = operation ? pendingSighting : shownData(query);
  return { query, sighting, isDeleted: operation === 'delete', isOnServer: operation !== 'create' };
}
