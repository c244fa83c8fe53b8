import { getShieldStatus } from '@alliance/core/shields/shield';
import { endShield, logShield } from '@alliance/core/shields/shieldCommands';
import { roundShieldStart, type ShieldEntry } from '@alliance/core/shields/shieldForm';
import { t } from 'i18next';
import { useServices } from '../../services.ts';
import { useDialogs } from '../../ui/dialogs.tsx';
import { useNotifications } from '../notifications/NotificationProvider.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatMoment } from './formatMoment.ts';

interface ShieldActions {
  /** Resolves with whether the shield was taken. */
  readonly saveShield: (entry: ShieldEntry) => Promise<boolean>;
  /** Logs a shield that starts now, after a confirmation when it replaces a running one. */
  readonly startShield: (durationHours: number) => Promise<void>;
  readonly confirmEnd: () => Promise<void>;
}

export function useShieldActions(memberId: string): ShieldActions {
  const alliance = useAlliance();
  const notifications = useNotifications();
  const { playHaptic } = useServices();
  const { confirm } = useDialogs();
  const { view, clock } = alliance;

  async function saveShield({ startsAt, durationHours }: ShieldEntry): Promise<boolean> {
    const input = { memberId, startsAt: roundShieldStart(startsAt), durationHours };
    if (!(await alliance.submit(logShield, input))) return false;
    playHaptic('success');
    if (memberId === alliance.actor.memberId) void notifications.requestPermission();
    return true;
  }

  async function startShield(durationHours: number): Promise<void> {
    const status = getShieldStatus(view, memberId, clock.getCurrentTime());
    if (status && status.state !== 'expired') {
      const isConfirmed = await confirm({
        title: t('shields.replace.title'),
        message: t('shields.replace.message', { time: formatMoment(status.endsAt, clock.getCurrentTime()) }),
        confirmLabel: t('shields.replace.action', { hours: durationHours }),
      });
      if (!isConfirmed) return;
    }
    await saveShield({ startsAt: clock.getCurrentTime(), durationHours });
  }

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('shields.end.title'),
      message: t('shields.end.message'),
      confirmLabel: t('shields.end.action'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(endShield, { memberId, endedAt: clock.getCurrentTime() });
  }

  return { saveShield, startShield, confirmEnd };
}
