import type { DevServer } from '../dev-server.ts';
import type { Birder } from './birders.ts';

export interface DemoRun {
  server: DevServer;
  now: Date;
  /** The demo accounts that have not been deleted. */
  active: Birder[];
  isFirstRun: boolean;
}

/** One part of the demo. It runs at every start and every hour, and never undoes what a developer did. */
export type DemoStep = (run: DemoRun) => Promise<void>;
