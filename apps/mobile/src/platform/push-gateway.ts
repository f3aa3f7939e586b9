export interface ReceivedPush {
  title: string;
  body: string;
  /** `url` is the path inside the app that a tap opens. `kind` selects the Android channel. */
  data: { notificationId: string; url: string; kind?: string };
}

/** The phone's half of a push gateway. Kievit ships none: an entry point hands one in. */
export interface PushGateway {
  /** This phone's token, or null when it cannot receive pushes. Called repeatedly; must not show a prompt. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
