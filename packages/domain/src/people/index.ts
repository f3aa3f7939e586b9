export * from './compare-lists.ts';
export * from './contracts.ts';
export * from './reports.ts';
