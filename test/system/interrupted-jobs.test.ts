import { MINUTE_MS, type Page } from '@kievit/domain';
import { describe, expect, it, vi } from 'vitest';
import { BIRD, type ApiClient } from '../support/api-client.ts';
import { createScratchEnvironment } from '../support/scratch-environment.ts';

const WAIT_OPTIONS = { timeout: 30_000, interval: 50 };

/** A sequence is not rolled back with the job's transaction, so only the first attempt sleeps. */
const SUSPEND_FIRST_ALERT = `
  CREATE SEQUENCE insert_count;
  CREATE FUNCTION suspend_first_insert() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN IF nextval('insert_count') = 1 THEN PERFORM pg_sleep(60); END IF; RETURN NEW; END $$;
  CREATE TRIGGER suspend_first_insert BEFORE INSERT ON notification
    FOR EACH ROW EXECUTE FUNCTION suspend_first_insert()`;

const SELECT_SUSPENDED_QUERIES = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`;

const SELECT_INTERRUPTED_POOL = `SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'fan-out-report'`;

/** Replaces the wait for the heartbeat timeout. */
const BACKDATE_INTERRUPTED_POOL = `
  UPDATE worker_heartbeat SET updated_at = now() - interval '1 minute' WHERE pool_id IN (${SELECT_INTERRUPTED_POOL});
  UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '1 minute'
  WHERE locked_by IN (${SELECT_INTERRUPTED_POOL})`;

/** Starts a server process and returns while it is in the middle of the job that raises a wish-bird alert. */
async function spawnServerWithSuspendedJob() {
  const environment = await createScratchEnvironment();
  const server = await environment.spawnServer();
  const [observer, recipient] = [await server.api.signUp(), await server.api.signUp()];
  await recipient.patch('/me', { pushToken: 'recipient' });
  await recipient.put(`/me/wishes/${BIRD.bluethroat}`);

  await environment.queryRows(SUSPEND_FIRST_ALERT);
  await observer.log({ speciesId: BIRD.bluethroat });
  await expect.poll(() => environment.queryRows(SELECT_SUSPENDED_QUERIES), WAIT_OPTIONS).toHaveLength(1);
  return { environment, server, observer };
}

const listPushes = async (api: ApiClient) =>
  (await api.get<Page<unknown>>('/dev/pushes?token=recipient')).items;

describe('a server that is running a job', { timeout: 3 * MINUTE_MS }, () => {
  it('survives a database outage and runs jobs again afterwards', async () => {
    const { environment, server, observer } = await spawnServerWithSuspendedJob();

    await environment.database.setConnectionsAllowed(false);
    await environment.database.terminateConnections();
    await vi.waitUntil(() => server.output().includes('Failed task'), WAIT_OPTIONS);
    expect(await observer.refusal('GET', '/me')).toMatchObject({ status: 500, code: 'server_error' });
    await environment.database.setConnectionsAllowed(true);

    await observer.log({ speciesId: BIRD.bluethroat });
    await expect.poll(() => listPushes(server.api), WAIT_OPTIONS).toHaveLength(1);
  });

  it('sends the interrupted alert after it is killed and restarted', async () => {
    const { environment, server } = await spawnServerWithSuspendedJob();

    await server.stop('SIGKILL');
    // A sleeping backend does not notice that its client is gone.
    await environment.database.terminateConnections();
    const { api } = await environment.spawnServer();

    await expect.poll(() => listPushes(api), WAIT_OPTIONS).toHaveLength(1);
  });

  it('leaves its job to a second process when it is killed', async () => {
    const { environment, server } = await spawnServerWithSuspendedJob();
    await environment.spawnServer();

    await server.stop('SIGKILL');
    await environment.database.terminateConnections();
    await environment.queryRows(BACKDATE_INTERRUPTED_POOL);

    await expect.poll(() => environment.queryRows(SELECT_INTERRUPTED_POOL), WAIT_OPTIONS).toEqual([]);
  });
});
