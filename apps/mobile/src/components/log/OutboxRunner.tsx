export function OutboxRunner() {
  return null;
}
