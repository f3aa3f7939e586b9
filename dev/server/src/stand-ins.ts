import type { Push, PushSender } from '@kievit/server/core/push-sender';
import type { Mail, Mailer } from '@kievit/server/mail/mailer';

/** Keeps mail instead of sending it. */
export class Mailbox implements Mailer {
  private readonly received: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  send(mail: Mail): Promise<void> {
    this.received.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  /** Newest first; everyone's when no address is given. */
  to(address?: string): Mail[] {
    return this.received.filter(({ to }) => !address || to === address.trim().toLowerCase()).reverse();
  }
}

/** Keeps pushes for the app's push fake to collect. */
export class PushBox implements PushSender {
  private readonly received: (Push & { sentAt: string })[] = [];

  send(pushes: readonly Push[]): Promise<void> {
    const sentAt = new Date().toISOString();
    for (const push of pushes) this.received.push({ ...push, sentAt });
    return Promise.resolve();
  }

  /** Oldest first; every token's when none is given. */
  to(token?: string) {
    return this.received.filter((push) => !token || push.token === token);
  }
}
