export function LeafletMap() {
  return null;
}
