export * from './contracts.ts';
export * from './period.ts';
export * from './standing.ts';
