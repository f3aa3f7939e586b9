/** The production entry point: `npm start`. */
import { startProductionServer } from './production/start-production-server.ts';
import { SettingsError } from './settings.ts';

try {
  const listenerUrl = await startProductionServer(process.env);
  console.log(`Kievit is listening on ${listenerUrl}`);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
