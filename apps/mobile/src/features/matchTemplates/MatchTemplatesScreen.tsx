import { STORM_SCHEDULES, TEAMS, type StormType, type Team } from '@alliance/core/game/storms';
import { matchTemplates } from '@alliance/core/matchTemplates/tables';
import { setMatchTemplate } from '@alliance/core/matchTemplates/templateCommands';
import { listEnabledStorms } from '@alliance/core/storms/schedule';
import { addWeeks } from '@alliance/core/time/calendar';
import { getGameTimestamp, getGameWeek } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ProGate } from '../pro/ProGate.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';

export const MatchTemplatesScreen = observer(function MatchTemplatesScreen(): ReactElement {
  const { profile, clock } = useAlliance();
  const currentTime = clock.observeMinute();
  const nextRun = getGameTimestamp(
    addWeeks(getGameWeek(currentTime, profile.resetTime), 1),
    '00:00',
    profile.resetTime,
  );
  const header = <StackHeader title={t('matchTemplates.title')} />;
  return (
    <ProGate feature="automaticMatches" screenHeader={header}>
      <Screen header={header}>
        <HeroCard color="accent">
          <Text variant="label" color="accent">
            {t('matchTemplates.label')}
          </Text>
          <Text variant="title">{formatLocalDayAndTime(nextRun, currentTime)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('matchTemplates.explanation')}
          </Text>
        </HeroCard>
        {listEnabledStorms(profile).map((type) => (
          <Section key={type} title={t(`storms.types.${type}`)}>
            {TEAMS.map((team) => (
              <TemplateCard key={team} type={type} team={team} />
            ))}
          </Section>
        ))}
        <Footnote>{t('matchTemplates.timeHint')}</Footnote>
      </Screen>
    </ProGate>
  );
});

const TemplateCard = observer(function TemplateCard(key: {
  readonly type: StormType;
  readonly team: Team;
}): ReactElement {
  const alliance = useAlliance();
  const { type, team } = key;
  const template = alliance.view.get(matchTemplates, key);
  const settings = { startTime: template?.startTime ?? null, opensSignups: template?.opensSignups ?? true };
  const saveSettings = (fields: Partial<typeof settings>): void =>
    void alliance.submit(setMatchTemplate, { type, team, ...settings, ...fields });
  return (
    <RowGroup>
      <Column gap={2} style={styles.choice}>
        <Row justify="space-between">
          <Text variant="bodyStrong">{t('storms.form.teamName', { team })}</Text>
          <PendingChip isPending={alliance.view.isPending(matchTemplates, key)} />
        </Row>
        <ChoiceChips
          label={t('matchTemplates.team', { storm: t(`storms.types.${type}`), team })}
          options={[
            { value: null, label: t('matchTemplates.off') },
            ...STORM_SCHEDULES[type].startTimes.map((time) => ({ value: time, label: time })),
          ]}
          value={settings.startTime}
          onChange={(startTime) => saveSettings({ startTime })}
        />
      </Column>
      {template && (
        <SwitchRow
          title={t('matchTemplates.opensSignups')}
          value={template.opensSignups}
          onChange={(opensSignups) => saveSettings({ opensSignups })}
        />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  choice: { paddingHorizontal: spacing.screen, paddingTop: spacing.card, paddingBottom: spacing.small },
});
