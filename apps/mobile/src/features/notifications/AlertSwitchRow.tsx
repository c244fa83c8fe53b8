import type { ComponentProps, ReactElement } from 'react';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { useNotifications } from './NotificationProvider.tsx';

interface AlertSwitchRowProps extends Omit<ComponentProps<typeof SwitchRow>, 'onChange'> {
  /** Resolves with whether the change was taken. */
  readonly onChange: (isEnabled: boolean) => Promise<boolean>;
}

/** A switch that asks for the notification permission when it is first turned on. */
export function AlertSwitchRow({ onChange, ...rowProps }: AlertSwitchRowProps): ReactElement {
  const notifications = useNotifications();
  async function changeValue(isEnabled: boolean): Promise<void> {
    if ((await onChange(isEnabled)) && isEnabled) await notifications.requestPermission();
  }
  return <SwitchRow {...rowProps} onChange={(isEnabled) => void changeValue(isEnabled)} />;
}
