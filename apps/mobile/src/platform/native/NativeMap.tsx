export function NativeMap() {
  return null;
}
