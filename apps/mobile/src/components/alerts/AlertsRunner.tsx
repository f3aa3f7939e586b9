export function AlertsRunner() {
  return null;
}
