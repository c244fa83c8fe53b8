import type { Mail, Mailer } from '@alliance/server/mail/mailer';

/** Keeps each mail instead of delivering it. */
export class FakeMailer implements Mailer {
  readonly mails: Mail[] = [];
  onMail: (mail: Mail) => void = () => {};

  async send(mail: Mail): Promise<void> {
    this.onMail(mail);
    this.mails.push(mail);
  }

  /** Returns the code in the latest mail to `email`. */
  getCode(email: string): string {
    const code = this.mails.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No mail with a code was sent to ${email}`);
    return code;
  }
}
