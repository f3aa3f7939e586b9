import type { Sighting } from '@kievit/domain';
export function SightingReactions(_props: { sighting: Sighting; showComments?: boolean }) {
  return null;
}
