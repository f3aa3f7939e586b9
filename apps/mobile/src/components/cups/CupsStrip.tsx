export function CupsStrip() {
  return null;
}
