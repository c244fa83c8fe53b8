import { MemberNameSchema } from '@alliance/core/members/names';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { t } from 'i18next';
import { when } from 'mobx';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as v from 'valibot';
import type { SessionStore } from '../../sync/SessionStore.ts';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { AllianceDetailsFields, AllianceDetailsFormSchema } from '../alliance/AllianceDetailsFields.tsx';
import { NAME_INPUT_PROPS } from '../members/nameInputProps.ts';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormIntro } from '../shared/FormIntro.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { getDeviceTimeZone } from '../shared/timeZones.ts';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';

const CreateAllianceFormSchema = v.object({ ...AllianceDetailsFormSchema.entries, memberName: MemberNameSchema });

/** The tabs exist only after the first sync. */
async function openAllianceTab(session: SessionStore): Promise<void> {
  await when(() => session.state.status !== 'active' || session.state.alliance.isReady);
  if (session.state.status === 'active') router.navigate('/alliance');
}

export function CreateAllianceScreen(): ReactElement {
  const session = useSession();
  const { errorMessage, runRequest } = useRequest();
  const form = useForm({
    resolver: valibotResolver(CreateAllianceFormSchema),
    defaultValues: { name: '', tag: '', server: '', timeZone: getDeviceTimeZone(), memberName: '' },
  });
  const createAlliance = form.handleSubmit(async (body) => {
    const isCreated = await runRequest(() => session.updateAccount({ method: 'POST', path: '/alliances', body }));
    if (isCreated) await openAllianceTab(session);
  });
  return (
    <Screen
      header={<StackHeader title="" />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={t('onboarding.create.submit')} onPress={createAlliance} />
        </>
      }
    >
      <FormIntro title={t('onboarding.create.title')} message={t('onboarding.create.message')} />
      <FormProvider {...form}>
        <AllianceDetailsFields />
      </FormProvider>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="memberName"
        label={t('onboarding.ownName')}
        returnKeyType="go"
        onSubmitEditing={() => void createAlliance()}
      />
    </Screen>
  );
}
