import { createPact, updatePact } from '@alliance/core/pacts/pactCommands';
import { PactFormSchema } from '@alliance/core/pacts/pactDetails';
import { getGameDay } from '@alliance/core/time/gameTime';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { NAME_INPUT_PROPS } from '../members/nameInputProps.ts';
import { DateRow } from '../shared/DateRow.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { PactProps } from './PactRoute.tsx';

/** Edits `pact`, or adds one when it is omitted. */
export const PactFormScreen = observer(function PactFormScreen({ pact }: Partial<PactProps>): ReactElement {
  const alliance = useAlliance();
  const gameDay = getGameDay(alliance.clock.observeMinute(), alliance.profile.resetTime);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(PactFormSchema),
    defaultValues: pact
      ? { ...pact, server: pact.server?.toString() ?? '' }
      : { tag: '', name: '', server: '', since: gameDay, terms: '', contact: '' },
  });
  const { field: sinceField } = useController({ control, name: 'since' });
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);

  const savePact = handleSubmit(async (details) => {
    const isSaved = pact
      ? await alliance.submit(updatePact, { pactId: pact.id, details })
      : await alliance.submit(createPact, { pactId: alliance.createId(), details });
    if (isSaved) leaveWithoutAsking(goBack);
  });

  return (
    <Screen
      header={<StackHeader title={pact ? t('pacts.form.editTitle') : t('pacts.form.newTitle')} />}
      footer={<Button label={t('common.save')} onPress={savePact} />}
    >
      <Row align="flex-start" gap={spacing.card}>
        <Column fills>
          <FormTextField {...NAME_INPUT_PROPS} control={control} name="tag" label={t('pacts.form.tag')} />
        </Column>
        <Column fills>
          <FormTextField
            control={control}
            name="server"
            label={t('pacts.form.server')}
            hint={t('pacts.form.serverHint')}
            placeholder={String(alliance.profile.server)}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <FormTextField {...NAME_INPUT_PROPS} control={control} name="name" label={t('pacts.form.name')} />
      <DateRow label={t('pacts.form.since')} date={sinceField.value} maxDate={gameDay} onChange={sinceField.onChange} />
      <FormTextField
        control={control}
        name="terms"
        label={t('pacts.form.terms')}
        placeholder={t('pacts.form.termsPlaceholder')}
        multiline
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="contact"
        label={t('pacts.form.contact')}
        placeholder={t('pacts.form.contactPlaceholder')}
      />
    </Screen>
  );
});
