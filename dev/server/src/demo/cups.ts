import type { DemoStep } from './step.ts';

export const seedCups: DemoStep = () => Promise.resolve();
