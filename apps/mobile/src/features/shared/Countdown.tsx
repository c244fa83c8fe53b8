import { getMillisecondsBetween, type Timestamp } from '@alliance/core/time/timestamp';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatClockDuration, formatDuration } from '../../i18n/formatTime.ts';
import { Text } from '../../ui/Text.tsx';
import type { ColorName, TextVariant } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

interface CountdownProps {
  readonly until: Timestamp;
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** `13:52` instead of `14m`. */
  readonly showsSeconds?: boolean;
}

/** A leaf that observes the clock, so that a tick re-renders nothing else. */
export const Countdown = observer(function Countdown({
  until,
  variant = 'hero',
  color,
  showsSeconds,
}: CountdownProps): ReactElement {
  const milliseconds = getMillisecondsBetween(useAlliance().clock.observeSecond(), until);
  return (
    <Text role="timer" variant={variant} color={color} numberOfLines={1}>
      {showsSeconds ? formatClockDuration(milliseconds) : formatDuration(milliseconds)}
    </Text>
  );
});
