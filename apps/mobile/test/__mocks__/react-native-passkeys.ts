// The real package loads its native module at import.
export const isSupported = jest.fn(() => true);
export const create = jest.fn();
export const get = jest.fn();
