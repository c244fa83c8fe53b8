export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  /** Rejects when the mail was not accepted for delivery. */
  send(mail: Mail): Promise<void>;
}
