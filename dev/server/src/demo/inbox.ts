import type { DemoStep } from './step.ts';

export const seedInbox: DemoStep = () => Promise.resolve();
