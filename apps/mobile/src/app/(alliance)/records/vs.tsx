import type { ReactElement } from 'react';
import { RecordsScreen } from '../../../features/records/RecordsScreen.tsx';

export default function Route(): ReactElement {
  return <RecordsScreen kind="vs" />;
}
