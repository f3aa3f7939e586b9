import { PushBox } from '@kievit/dev-server/stand-ins';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { sql } from '../src/database/database.ts';
import { PUSH_BATCH_SIZE } from '../src/notifications/push-delivery.service.ts';
import { BIRD, startTestServer, type Account, type ApiClient } from './support/index.ts';
import { createRecipient, listDueEntries, listInbox } from './support/notifications.ts';

/** Shared by all server instances, as a real gateway would be. */
const pushSender = new PushBox();
const { startAnother, stop, jobsDone } = await startTestServer({ LOG_LEVEL: 'silent' }, { pushSender });
await jobsDone();
await stop();

let server: Awaited<ReturnType<typeof startAnother>>;
let recipient: Account;
beforeEach(async () => {
  server = await startAnother();
  recipient = await createRecipient(server.api, [BIRD.bluethroat]);
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.stop();
});

async function logSimultaneously(clients: ApiClient[]): Promise<void> {
  const observers = await Promise.all(clients.map((client) => client.signUp()));
  await Promise.all(observers.map((observer) => observer.log({ speciesId: BIRD.bluethroat })));
}

/** Makes the database drop new jobs named `taskName`, which is how the job of a killed process is lost. */
async function discardJobs(taskName: string): Promise<() => Promise<unknown>> {
  const { manager } = server.database;
  const [task] = await manager.query<[{ id: number }]>(
    'SELECT id FROM graphile_worker._private_tasks WHERE identifier = $1',
    [taskName],
  );
  await manager.query(`
    CREATE TRIGGER discard_task_job BEFORE INSERT ON graphile_worker._private_jobs
      FOR EACH ROW WHEN (NEW.task_id = ${task.id}) EXECUTE FUNCTION discard_job()`);
  return () => manager.query('DROP TRIGGER discard_task_job ON graphile_worker._private_jobs');
}

it('sends one push for 20 simultaneous reports', async () => {
  await logSimultaneously(Array.from({ length: 20 }, () => server.api));
  await server.jobsDone();
  expect(pushSender.to(recipient.id)).toHaveLength(1);
  expect(await listInbox(recipient)).toHaveLength(1);
});

it('sends one push for 20 simultaneous reports on two servers', async () => {
  const secondServer = await startAnother();
  onTestFinished(secondServer.stop);
  await logSimultaneously(Array.from({ length: 20 }, (_, index) => (index % 2 ? server : secondServer).api));
  await server.jobsDone();
  expect(pushSender.to(recipient.id)).toHaveLength(1);
});

it.each(['fan-out-report', 'deliver-pushes'])(
  'sends one push after a restart that lost the %s job',
  async (taskName) => {
    const stopDiscarding = await discardJobs(taskName);
    await logSimultaneously([server.api]);
    await server.jobsDone();
    expect(pushSender.to(recipient.id)).toEqual([]);

    await stopDiscarding();
    await server.stop();
    server = await startAnother();
    await server.jobsDone();
    expect(pushSender.to(recipient.id)).toHaveLength(1);
  },
);

it('does not resend a delivered push after a restart', async () => {
  await logSimultaneously([server.api]);
  await server.jobsDone();
  await server.stop();
  server = await startAnother();
  await server.jobsDone();
  expect(pushSender.to(recipient.id)).toHaveLength(1);
});

it('retries a batch that the sender rejected', async () => {
  const send = vi
    .spyOn(pushSender, 'send')
    .mockRejectedValueOnce(new Error('Gateway responded with HTTP 503'));
  await logSimultaneously([server.api]);
  await server.jobsDone();
  expect(send).toHaveBeenCalledTimes(2);
  expect(pushSender.to(recipient.id)).toHaveLength(1);
});

it('sends one push to each recipient of a fan-out that spans several batches', async () => {
  const recipientCount = 2 * PUSH_BATCH_SIZE + 1;
  await server.database.rows(sql`
    WITH created AS (
      INSERT INTO app_user (email, push_token)
      SELECT index || '@kievit.example', 'bulk-' || index FROM generate_series(1, ${recipientCount}::int) index RETURNING id)
    INSERT INTO wish_bird SELECT id, ${BIRD.lapwing}, now() FROM created`);
  await Promise.all([recipient.log({ speciesId: BIRD.lapwing }), recipient.log({ speciesId: BIRD.lapwing })]);
  await server.jobsDone();
  const tokens = pushSender
    .to()
    .map(({ token }) => token)
    .filter((token) => token.startsWith('bulk-'));
  expect(tokens).toHaveLength(recipientCount);
  expect(new Set(tokens).size).toBe(recipientCount);
});

it('lists an alert as due on a server without a push sender', async () => {
  await server.stop();
  server = await startAnother({}, { pushSender: undefined });
  recipient = await createRecipient(server.api, [BIRD.bluethroat]);
  await logSimultaneously([server.api]);
  await server.jobsDone();
  expect(await listDueEntries(recipient)).toMatchObject([{ kind: 'wish' }]);
});
