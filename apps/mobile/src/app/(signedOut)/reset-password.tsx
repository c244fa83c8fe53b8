import type { ReactElement } from 'react';
import { EmailCodeScreen } from '../../features/auth/EmailCodeScreen.tsx';

export default function Route(): ReactElement {
  return <EmailCodeScreen purpose="resetPassword" />;
}
