export function RadarScreen() {
  return null;
}
