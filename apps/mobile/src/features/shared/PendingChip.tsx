import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { useAlliance } from '../shell/contexts.ts';

/** Online, a change is usually confirmed sooner than this, and the chip would only flicker. */
const ONLINE_DELAY_MILLISECONDS = 800;

/** Shows "Pending" while `isPending`, and `children` otherwise. */
export const PendingChip = observer(function PendingChip({
  isPending,
  children,
}: {
  readonly isPending: boolean;
  readonly children?: ReactNode;
}): ReactNode {
  const { isOffline } = useAlliance();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), ONLINE_DELAY_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isPending]);
  return isPending && (isOffline || isOverdue) ? <Chip label={t('common.pending')} /> : children;
});
