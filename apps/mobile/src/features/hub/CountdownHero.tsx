import type { Timestamp } from '@alliance/core/time/timestamp';
import { router, type Href } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { formatEventTime } from '../../i18n/formatTime.ts';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { Countdown } from '../shared/Countdown.tsx';
import { useAlliance } from '../shell/contexts.ts';

interface CountdownHeroProps {
  readonly color: ColorName;
  readonly label: string;
  readonly chip?: ReactNode;
  readonly startsAt: Timestamp;
  readonly href: Href;
  /** A `HeroLink`. */
  readonly children: ReactNode;
}

export const CountdownHero = observer(function CountdownHero({
  color,
  label,
  chip,
  startsAt,
  href,
  children,
}: CountdownHeroProps): ReactElement {
  const { clock, profile } = useAlliance();
  const currentTime = clock.observeMinute();
  return (
    <HeroCard color={color}>
      <Touchable onPress={() => router.navigate(href)}>
        <Row justify="space-between" wraps>
          <Text variant="label" color={color}>
            {label}
          </Text>
          {chip}
        </Row>
        {currentTime < startsAt ? <Countdown until={startsAt} /> : <Text variant="hero">{t('hub.live')}</Text>}
        <Text variant="caption" color="textSecondary">
          {formatEventTime(startsAt, currentTime, profile.resetTime)}
        </Text>
      </Touchable>
      {children}
    </HeroCard>
  );
});
