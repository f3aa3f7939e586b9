export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export abstract class Mailer {
  /** Resolves once the mail server has accepted the message. */
  abstract send(mail: Mail): Promise<void>;
}
