export * from '../../../../test/support/api-client.ts';
export * from '../../../../test/support/pictures.ts';
export * from './test-server.ts';
