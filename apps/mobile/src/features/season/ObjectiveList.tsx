import { COPPER_SEASON } from '@alliance/core/game/seasons';
import { deleteObjective, moveObjectiveToTop, setObjectiveDone } from '@alliance/core/season/objectiveCommands';
import { listObjectives } from '@alliance/core/season/objectives';
import { objectives, type Objective } from '@alliance/core/season/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card, RowGroup } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { EditMenuButton } from '../shared/EditMenuButton.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { CheckRow } from './CheckRow.tsx';

export const ObjectiveList = observer(function ObjectiveList(): ReactElement {
  const { view, isOfficer } = useAlliance();
  const copperObjectives = listObjectives(view, COPPER_SEASON);
  const count = copperObjectives.length;
  const doneCount = copperObjectives.filter(({ isDone }) => isDone).length;
  return (
    <Section title={t('season.objectives.title')} trailing={count > 0 ? t('season.done', { doneCount, count }) : ''}>
      {count === 0 ? (
        <Card>
          <Text color="textSecondary">{t(`season.objectives.${isOfficer ? 'officerEmpty' : 'memberEmpty'}`)}</Text>
        </Card>
      ) : (
        <RowGroup>
          {copperObjectives.map((objective, index) => (
            <ObjectiveRow key={objective.id} objective={objective} isFirst={index === 0} />
          ))}
        </RowGroup>
      )}
      {isOfficer && (
        <Button
          label={t('season.objectives.add')}
          icon={Plus}
          variant={count === 0 ? 'primary' : 'secondary'}
          onPress={() => router.push('/season/objectives/new')}
        />
      )}
    </Section>
  );
});

const ObjectiveRow = observer(function ObjectiveRow({
  objective,
  isFirst,
}: {
  readonly objective: Objective;
  readonly isFirst: boolean;
}): ReactElement {
  const alliance = useAlliance();
  const { id: objectiveId, title } = objective;
  const moveItem = {
    label: t('season.objectives.moveToTop'),
    icon: ArrowUpToLine,
    onPress: () => alliance.submit(moveObjectiveToTop, { objectiveId }),
  };
  return (
    <Row gap={0} style={alliance.isOfficer && styles.rowWithMenu}>
      <Column fills>
        <CheckRow
          title={title}
          trailing={<PendingChip isPending={alliance.view.isPending(objectives, objective)} />}
          isChecked={objective.isDone}
          isReadOnly={!alliance.isOfficer}
          onChange={(isDone) => alliance.submit(setObjectiveDone, { objectiveId, isDone })}
        />
      </Column>
      {alliance.isOfficer && (
        <EditMenuButton
          title={title}
          label={t('season.objectives.more', { title })}
          editHref={`/season/objectives/${objectiveId}`}
          extraItems={[!isFirst && moveItem]}
          deleteMessage={t('season.objectives.deleteMessage')}
          onDelete={() => alliance.submit(deleteObjective, { objectiveId })}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ rowWithMenu: { paddingRight: spacing.small } });
