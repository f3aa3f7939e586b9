export function SpeciesFriendSightings(_props: { speciesId: string }) {
  return null;
}
