export * from './places.ts';
export * from './species.ts';
