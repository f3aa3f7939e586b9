import type { PushGateway } from '@/platform/push-gateway';

export const createFakePushGateway = (_apiUrl: string): PushGateway | undefined => undefined;
