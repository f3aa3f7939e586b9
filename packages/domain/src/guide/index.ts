export * from './licences.ts';
export * from './presence.ts';
export * from './reports.ts';
