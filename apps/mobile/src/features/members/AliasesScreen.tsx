import { addAlias, removeAlias } from '@alliance/core/members/aliasCommands';
import { MemberNameSchema } from '@alliance/core/members/names';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button, IconButton } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MemberProps } from './MemberRoute.tsx';
import { NAME_INPUT_PROPS } from './nameInputProps.ts';

const AliasFormSchema = v.object({ alias: MemberNameSchema });

export function AliasesScreen({ member }: MemberProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: valibotResolver(AliasFormSchema),
    defaultValues: { alias: '' },
  });
  useDiscardGuard(formState.isDirty);
  const saveAlias = handleSubmit(async ({ alias }) => {
    if (await alliance.submit(addAlias, { memberId: member.id, alias })) reset();
  });

  async function confirmRemoval(alias: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.names.removeTitle', { alias, name: member.name }),
      confirmLabel: t('members.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(removeAlias, { memberId: member.id, alias });
  }

  return (
    <Screen
      header={<StackHeader title={t('members.links.names')} subtitle={member.name} />}
      footer={<Button label={t('members.names.add')} isDisabled={!formState.isDirty} onPress={saveAlias} />}
    >
      <RowGroup>
        {member.aliases.map((alias) => (
          <ListRow
            key={alias}
            title={alias}
            action={
              <IconButton
                icon={X}
                label={t('members.names.remove', { name: alias })}
                onPress={() => void confirmRemoval(alias)}
              />
            }
          />
        ))}
      </RowGroup>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="alias"
        label={t('members.names.label')}
        hint={t('members.names.hint', { name: member.name })}
        returnKeyType="done"
        onSubmitEditing={() => void saveAlias()}
      />
    </Screen>
  );
}
