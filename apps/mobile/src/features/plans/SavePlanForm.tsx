import { PlanNameSchema } from '@alliance/core/plans/planInputs';
import { savePlan } from '@alliance/core/plans/savedPlanCommands';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';

const FormSchema = v.object({ name: PlanNameSchema });

export function SavePlanForm({ matchId }: { readonly matchId: string }): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: valibotResolver(FormSchema),
    defaultValues: { name: '' },
  });
  useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(async ({ name }) => {
    if (!(await alliance.submit(savePlan, { planId: alliance.createId(), matchId, name }))) return;
    reset();
    showToast({ kind: 'success', title: t('common.saved') });
  });

  return (
    <Section title={t('plans.saved.saveTitle')}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('plans.saved.name')}
          hint={t('plans.saved.nameHint')}
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
        <Button label={t('plans.saved.save')} onPress={submit} />
      </Card>
    </Section>
  );
}
