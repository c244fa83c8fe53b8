import { TERRITORY_KINDS, TERRITORY_LEVELS } from '@alliance/core/game/seasons';
import { createTerritoryTarget, updateTerritoryTarget } from '@alliance/core/season/seasonCommands';
import { TargetDetailsSchema } from '@alliance/core/season/territory';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormChoiceChips } from '../shared/FormChoiceChips.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { TargetProps } from './TargetRoute.tsx';

const NEW_TARGET = { name: '', kind: 'city', level: 1, notes: '' } as const;

/** Edits `target`, or adds one when it is omitted. */
export function TargetFormScreen({ target }: Partial<TargetProps>): ReactElement {
  const alliance = useAlliance();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(TargetDetailsSchema),
    defaultValues: target ?? NEW_TARGET,
  });
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);

  const saveTarget = handleSubmit(async (details) => {
    const targetId = target?.id ?? alliance.createId();
    if (!(await alliance.submit(target ? updateTerritoryTarget : createTerritoryTarget, { targetId, details }))) return;
    leaveWithoutAsking(target ? goBack : () => router.replace(`/season/targets/${targetId}`));
  });

  return (
    <Screen
      header={<StackHeader title={t(`season.territory.form.${target ? 'editTitle' : 'newTitle'}`)} />}
      footer={<Button label={t('common.save')} onPress={saveTarget} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('season.territory.form.name')}
        placeholder={t('season.territory.form.namePlaceholder')}
      />
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('season.territory.form.kind')}
        options={TERRITORY_KINDS.map((value) => ({ value, label: t(`season.territory.kinds.${value}`) }))}
      />
      <FormChoiceChips
        control={control}
        name="level"
        label={t('season.territory.form.level')}
        options={TERRITORY_LEVELS.map((value) => ({ value, label: String(value) }))}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('season.territory.form.notes')}
        placeholder={t('season.territory.form.notesPlaceholder')}
        multiline
      />
    </Screen>
  );
}
