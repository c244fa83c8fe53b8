import type { ReactElement } from 'react';
import { TargetRoute } from '../../../../../features/season/TargetRoute.tsx';
import { TargetScreen } from '../../../../../features/season/TargetScreen.tsx';

export default function Route(): ReactElement {
  return <TargetRoute screen={TargetScreen} />;
}
