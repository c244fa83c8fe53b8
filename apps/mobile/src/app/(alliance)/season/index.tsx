import type { ReactElement } from 'react';
import { SeasonScreen } from '../../../features/season/SeasonScreen.tsx';

export default function Route(): ReactElement {
  return <SeasonScreen />;
}
