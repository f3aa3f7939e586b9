/** Orders `keys` so that those in `mountedKeys` keep their relative order and all new keys come last. */
export function keepMountOrder<Key>(mountedKeys: readonly Key[], keys: readonly Key[]): Key[] {
  return [
    ...mountedKeys.filter((key) => keys.includes(key)),
    ...keys.filter((key) => !mountedKeys.includes(key)),
  ];
}
