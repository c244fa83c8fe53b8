import { randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, type CodePurpose } from '@alliance/core/accounts/schemas';
import { Refusal } from '@alliance/core/records/refusal';
import { addMinutes } from '@alliance/core/time/timestamp';
import type { ServerContext } from '../serverContext.ts';
import { hashSecret, verifySecret } from './secretHash.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const MAIL_ACTIONS: Record<CodePurpose, string> = {
  register: 'create your account',
  resetPassword: 'choose a new password',
};

/** Mails a code that replaces any earlier one. It never reads `users`, so it cannot reveal whether an account exists. */
export async function sendEmailCode(
  { database, clock, mailer, logger }: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const fields = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getCurrentTime(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insertInto('emailCodes')
    .values({ email, purpose, ...fields })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fields))
    .execute();

  const text = [
    `Your code is ${code}`,
    `Enter it in Alliance Coordinator to ${MAIL_ACTIONS[purpose]}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n');
  try {
    await mailer.send({ to: email, subject: 'Your Alliance Coordinator code', text });
  } catch (error) {
    logger.error(error, 'Sending an e-mail code failed');
    throw new Refusal('mailUnavailable');
  }
}

/** Uses up the code, or throws the `invalidCode` refusal. */
export async function consumeEmailCode(
  { database, clock }: ServerContext,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  // Counting before verifying keeps concurrent guesses within the limit.
  const storedCode = await database
    .updateTable('emailCodes')
    .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
    .where((row) => row.and({ email, purpose }))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.getCurrentTime())
    .returning('codeHash')
    .executeTakeFirst();
  const isCorrect = await verifySecret(code, storedCode?.codeHash);
  if (!storedCode || !isCorrect) throw new Refusal('invalidCode');

  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where((row) => row.and({ email, purpose, codeHash: storedCode.codeHash }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new Refusal('invalidCode');
}
