export * from './batches.ts';
export * from './contracts.ts';
export * from './new-items.ts';
export * from './outings.ts';
export * from './reactions.ts';
