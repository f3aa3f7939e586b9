import { randomUUID } from 'expo-crypto';

/** Passes a value to a route by key, because a deep link must not be able to name a local file. */
export function createRoutePayload<Value>() {
  let payload: { key: string; value: Value } | undefined;
  return {
    /** Replaces the previous value, and returns the key for the route's parameters. */
    storeValue(value: Value): string {
      payload = { key: randomUUID(), value };
      return payload.key;
    },
    getValue(key: string | undefined): Value | undefined {
      return payload?.key === key ? payload?.value : undefined;
    },
  };
}
