import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { createSmtpMailer } from '@alliance/server/mail/smtpMailer';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { getLoopbackUrl } from '../support/loopback.ts';

const deliveries: { username: unknown; recipients: string[]; message: string }[] = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, callback) =>
    password === 'secret' ? callback(null, { user: username }) : callback(new Error('Invalid password')),
  onData(stream, { user, envelope }, callback) {
    void readText(stream).then((message) => {
      deliveries.push({ username: user, recipients: envelope.rcptTo.map(({ address }) => address), message });
      callback();
    });
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());

function sendMail(password: string, subject: string): Promise<void> {
  const smtpUrl = getLoopbackUrl(smtpServer.server).replace('http://', `smtp://app:${password}@`);
  return createSmtpMailer(smtpUrl, 'Alliance <noreply@example.com>').send({
    to: 'pim@example.com',
    subject,
    text: 'Your code is 123456',
  });
}

test('authenticates and delivers the mail', async () => {
  await sendMail('secret', 'Your code');

  expect(deliveries.at(-1)).toEqual({
    username: 'app',
    recipients: ['pim@example.com'],
    message: expect.stringContaining('Your code is 123456'),
  });
});

test('keeps a line break in the subject from starting a header', async () => {
  await sendMail('secret', 'Your code\r\nBcc: other@example.com');

  expect(deliveries.at(-1)?.message).not.toMatch(/^Bcc:/m);
});

test('rejects when the SMTP server refuses the login', async () => {
  await expect(sendMail('wrong', 'Your code')).rejects.toThrow('Invalid password');
});
