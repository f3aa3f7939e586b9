import type { DemoStep } from './step.ts';

export const seedReactions: DemoStep = () => Promise.resolve();
