export interface Push {
  token: string;
  title: string;
  body: string;
  /** `url` is the path inside the app that a tap opens. */
  data: { notificationId: string; url: string } & Record<string, string>;
}

/** The server's half of a push gateway. Kievit ships none: a deployment hands one in. */
export interface PushSender {
  /** Rejects when nothing of the batch was accepted. */
  send(pushes: readonly Push[]): Promise<void>;
}

/** The injection token of `PushSender | null`. */
export const PUSH_SENDER = Symbol('PushSender');
