import { deleteTerritoryTarget, setReadinessCheck } from '@alliance/core/season/seasonCommands';
import { territoryTargets } from '@alliance/core/season/tables';
import { listOpenChecks, READINESS_CHECKS } from '@alliance/core/season/territory';
import { t } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { HeroLink } from '../hub/HeroLink.tsx';
import { EditMenuButton } from '../shared/EditMenuButton.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { CheckRow } from './CheckRow.tsx';
import type { TargetProps } from './TargetRoute.tsx';

export const TargetScreen = observer(function TargetScreen({ target }: TargetProps): ReactElement {
  const alliance = useAlliance();
  const { isOfficer } = alliance;
  const { id: targetId, name } = target;

  async function removeTarget(): Promise<void> {
    if (await alliance.submit(deleteTerritoryTarget, { targetId })) goBack();
  }

  const menuButton = (
    <EditMenuButton
      title={name}
      editHref={`/season/targets/${targetId}/edit`}
      deleteMessage={t('season.territory.deleteMessage')}
      onDelete={removeTarget}
    />
  );
  return (
    <Screen header={<StackHeader title={name} subtitle={t('season.planningAid')} action={isOfficer && menuButton} />}>
      <TargetHero target={target} />
      <Section title={t('season.territory.checklist')}>
        <RowGroup>
          {READINESS_CHECKS.map((check) => (
            <CheckRow
              key={check}
              title={t(`season.territory.checks.${check}.title`)}
              subtitle={t(`season.territory.checks.${check}.detail`)}
              isChecked={target.completedChecks.includes(check)}
              isReadOnly={!isOfficer}
              onChange={(isDone) => alliance.submit(setReadinessCheck, { targetId, check, isDone })}
            />
          ))}
        </RowGroup>
        {!isOfficer && <Footnote>{t('season.territory.memberHint')}</Footnote>}
      </Section>
    </Screen>
  );
});

const TargetHero = observer(function TargetHero({ target }: TargetProps): ReactElement {
  const { view, isOfficer } = useAlliance();
  const openCount = listOpenChecks(target).length;
  const color = openCount === 0 ? 'success' : 'accent';
  return (
    <HeroCard color={color}>
      <Row justify="space-between" wraps>
        <Text variant="label" color={color}>
          {t('season.territory.summary', { kind: t(`season.territory.kinds.${target.kind}`), level: target.level })}
        </Text>
        <PendingChip isPending={view.isPending(territoryTargets, target)} />
      </Row>
      <Text variant="title">
        {openCount === 0 ? t('season.territory.ready') : t('season.territory.remaining', { count: openCount })}
      </Text>
      <ProgressBar fraction={1 - openCount / READINESS_CHECKS.length} color={color} />
      {target.notes !== '' && (
        <Text color="textSecondary" selectable>
          {target.notes}
        </Text>
      )}
      {isOfficer && (
        <HeroLink
          icon={CalendarClock}
          color={color}
          title={t('season.territory.schedule')}
          href={{ pathname: '/schedule/new', params: { title: target.name } }}
        />
      )}
    </HeroCard>
  );
});
