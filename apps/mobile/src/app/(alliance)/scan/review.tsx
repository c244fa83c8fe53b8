import type { ReactElement } from 'react';
import { ScanRoute } from '../../../features/scans/ScanRoute.tsx';
import { ScanGate } from '../../../features/scans/ScanGate.tsx';

export default function Route(): ReactElement {
  return (
    <ScanGate>
      <ScanRoute />
    </ScanGate>
  );
}
