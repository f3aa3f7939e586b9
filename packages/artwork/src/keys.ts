/** Own keys only, so that a name such as "constructor" is unknown too. */
export const isKeyOf = <T extends object>(table: T, key: string): key is keyof T & string =>
  Object.prototype.hasOwnProperty.call(table, key);

export const isOneOf = <T extends string>(names: readonly T[], name: string): name is T =>
  names.some((each) => each === name);
