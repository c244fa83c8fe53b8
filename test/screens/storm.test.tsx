import { screen, userEvent } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.ts';
import { createScreenServices } from './createScreenServices.ts';
import { createSignedInServices, renderApp } from './renderApp.tsx';

async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = await screen.findAllByRole('button', { name });
  if (button) await userEvent.press(button);
}

async function submitSignIn(password: string): Promise<void> {
  await renderApp(createScreenServices(), '/');
  await userEvent.paste(await screen.findByLabelText('E-mail'), DEMO_LOGINS.member.email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

test('signing in opens the alliance', async () => {
  await submitSignIn(DEMO_PASSWORD);

  expect(await screen.findByText('Events')).toBeOnTheScreen();
});

test('a wrong password shows the reason', async () => {
  await submitSignIn('wrong password');

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('a member signs up for a match from the Events tab', async () => {
  await renderApp(await createSignedInServices('member'), '/events');

  await pressButton(/Canyon Storm · A.*Sign-up/);
  await pressButton('Available');

  expect(await screen.findByText('You’re available')).toBeOnTheScreen();
});

test('an officer confirms an auto-assigned roster', async () => {
  const services = await createSignedInServices('officer');
  await renderApp(services, '/events');

  await pressButton(/Desert Storm · B.*Sign-up/);
  await pressButton('Auto-assign');
  await pressButton('Confirm roster');

  expect(await screen.findByText(/^Rostered · /)).toBeOnTheScreen();
});
