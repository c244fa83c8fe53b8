import { COPPER_SEASON } from '@alliance/core/game/seasons';
import { addObjective, renameObjective } from '@alliance/core/season/objectiveCommands';
import { listObjectives, ObjectiveTitleSchema } from '@alliance/core/season/objectives';
import { objectives, type Objective } from '@alliance/core/season/tables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

const FormSchema = v.object({ title: ObjectiveTitleSchema });
const SUGGESTION_KEYS = ['target', 'ally', 'groups', 'titles', 'labs', 'rewards'] as const;

export const EditObjectiveScreen = observer(function EditObjectiveScreen(): ReactElement {
  const { objectiveId } = useLocalSearchParams<{ objectiveId: string }>();
  const objective = useAlliance().view.get(objectives, { id: objectiveId });
  if (objective) return <ObjectiveFormScreen objective={objective} />;
  return <NotFoundScreen title={t('season.objectives.deletedTitle')} message={t('season.objectives.deletedMessage')} />;
});

/** Renames `objective`, or adds one when it is omitted. */
export const ObjectiveFormScreen = observer(function ObjectiveFormScreen({
  objective,
}: {
  readonly objective?: Objective;
}): ReactElement {
  const alliance = useAlliance();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: valibotResolver(FormSchema),
    defaultValues: { title: objective?.title ?? '' },
  });
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);
  const usedTitles = new Set(listObjectives(alliance.view, COPPER_SEASON).map(({ title }) => title));
  const suggestions = SUGGESTION_KEYS.map((key) => t(`season.objectives.suggestions.${key}`)).filter(
    (title) => !usedTitles.has(title),
  );

  const saveObjective = handleSubmit(async ({ title }) => {
    const isSaved = objective
      ? await alliance.submit(renameObjective, { objectiveId: objective.id, title })
      : await alliance.submit(addObjective, { objectiveId: alliance.createId(), season: COPPER_SEASON, title });
    if (isSaved) leaveWithoutAsking(goBack);
  });

  const heading = objective ? t('season.objectives.editTitle') : t('season.objectives.newTitle');
  return (
    <Screen
      header={<StackHeader title={heading} subtitle={t('season.copper.title')} />}
      footer={<Button label={t('common.save')} onPress={saveObjective} />}
    >
      <FormTextField control={control} name="title" label={t('season.objectives.field')} returnKeyType="done" />
      {!objective && suggestions.length > 0 && (
        <Section title={t('season.objectives.ideas')}>
          <RowGroup>
            {suggestions.map((title) => (
              <ListRow key={title} title={title} onPress={() => setValue('title', title, { shouldValidate: true })} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
});
