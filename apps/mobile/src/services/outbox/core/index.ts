export { ApiError } from '../../api/api-error.ts';
export * from './dependencies.ts';
export type { EditableFields, OutboxEntry, SightingSnapshot } from './entry.ts';
export * from './outbox.ts';
