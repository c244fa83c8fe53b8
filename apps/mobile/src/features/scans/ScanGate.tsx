import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StackHeader } from '../../ui/headers.tsx';
import { ProGate } from '../pro/ProGate.tsx';
import { OfficersOnly } from '../shared/OfficersOnly.tsx';

export function ScanGate({ children }: { readonly children: ReactElement }): ReactElement {
  return (
    <OfficersOnly>
      <ProGate feature="scans" screenHeader={<StackHeader title={t('scans.title')} />}>
        {children}
      </ProGate>
    </OfficersOnly>
  );
}
