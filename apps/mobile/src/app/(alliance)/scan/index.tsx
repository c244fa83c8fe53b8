import type { ReactElement } from 'react';
import { ScanStartScreen } from '../../../features/scans/ScanStartScreen.tsx';
import { ScanGate } from '../../../features/scans/ScanGate.tsx';

export default function Route(): ReactElement {
  return (
    <ScanGate>
      <ScanStartScreen />
    </ScanGate>
  );
}
