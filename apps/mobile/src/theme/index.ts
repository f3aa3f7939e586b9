export * from './colors';
export * from './shape';
export * from './type';
