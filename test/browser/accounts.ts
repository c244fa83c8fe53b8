import { expect } from '@playwright/test';
import type { TestServer } from '../support/TestServer.ts';
import type { Phone } from './Phone.ts';

export const NEW_PASSWORD = 'correct horse battery';

/** Registers `email` from the sign-in screen, with the code that the server mails. */
export async function registerAccount(phone: Phone, server: TestServer, email: string): Promise<void> {
  await phone.getButton('Create an account').click();
  await expect(phone.getButton('Send code')).toBeVisible();
  await phone.getField('E-mail').fill(email);
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone.getField('Code').fill(server.fakes.mailer.getCode(email));
  await phone.getField('Password').fill(NEW_PASSWORD);
  await phone.getButton('Create account').click();
  await expect(phone.getText('Find your alliance')).toBeVisible();
}

export async function requestToJoin(phone: Phone, inviteCode: string, memberName: string): Promise<void> {
  await phone.getButton('Join an alliance').click();
  await phone.getField('Invite code').fill(inviteCode);
  await phone.getField('Your in-game name').fill(memberName);
  await phone.getButton('Ask to join').click();
}
