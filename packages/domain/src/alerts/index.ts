export * from './contracts.ts';
export * from './format-notification.ts';
