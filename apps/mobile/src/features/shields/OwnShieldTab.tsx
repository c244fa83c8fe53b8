import {
  getReminderMinutes,
  getShieldReminderTime,
  getShieldStatus,
  isShieldRunning,
  REMINDER_MINUTE_OPTIONS,
  STANDARD_DURATION_HOURS,
} from '@alliance/core/shields/shield';
import { setShieldReminder } from '@alliance/core/shields/shieldCommands';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { Row } from '../../ui/layout.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { AlertBanner } from '../notifications/AlertBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { BusterDayCalendar, BusterWarningBanner } from './BusterDays.tsx';
import { formatMoment } from './formatMoment.ts';
import { formatShortLead } from './formatShortLead.ts';
import { ShieldCard } from './ShieldCard.tsx';
import { useShieldActions } from './useShieldActions.ts';

export function OwnShieldTab(): ReactElement {
  return (
    <ScrollArea>
      <AlertBanner category="shield" />
      <ShieldCard />
      <BusterWarningBanner />
      <DurationButtons />
      <ReminderLead />
      <BusterDayCalendar />
    </ScrollArea>
  );
}

const DurationButtons = observer(function DurationButtons(): ReactElement {
  const { view, clock, actor } = useAlliance();
  const { startShield } = useShieldActions(actor.memberId);
  const isRunning = isShieldRunning(getShieldStatus(view, actor.memberId, clock.observeMinute()));
  return (
    <Section
      title={isRunning ? t('shields.log.replaceTitle') : t('shields.log.title')}
      trailing={t('shields.log.hint')}
    >
      <Row>
        {STANDARD_DURATION_HOURS.map((hours) => (
          <Button
            key={hours}
            label={t('shields.hours', { hours })}
            accessibilityLabel={t('shields.log.hoursLabel', { hours })}
            variant={isRunning ? 'secondary' : 'primary'}
            fills
            onPress={() => void startShield(hours)}
          />
        ))}
      </Row>
      <Button label={t('shields.log.custom')} variant="link" isSmall onPress={() => router.push('/shields/log')} />
    </Section>
  );
});

const ReminderLead = observer(function ReminderLead(): ReactElement {
  const alliance = useAlliance();
  const { view, clock, actor } = alliance;
  const currentTime = clock.observeMinute();
  const reminderMinutes = getReminderMinutes(view, actor.memberId);
  const status = getShieldStatus(view, actor.memberId, currentTime);

  function getHint(): string {
    if (!status || status.state === 'expired') return t('shields.reminder.hint');
    const remindsAt = getShieldReminderTime(status.shield, reminderMinutes);
    if (remindsAt <= currentTime) return t('shields.reminder.passed');
    return t('shields.reminder.at', { time: formatMoment(remindsAt, currentTime) });
  }

  return (
    <Section title={t('shields.reminder.title')}>
      <SegmentedControl
        label={t('shields.reminder.title')}
        options={REMINDER_MINUTE_OPTIONS.map((minutes) => ({ value: minutes, label: formatShortLead(minutes) }))}
        value={reminderMinutes}
        onChange={(minutes) => void alliance.submit(setShieldReminder, { reminderMinutes: minutes })}
      />
      <Footnote>{getHint()}</Footnote>
    </Section>
  );
});
