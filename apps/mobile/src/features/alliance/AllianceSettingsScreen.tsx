import { updateAlliance } from '@alliance/core/alliance/profileCommands';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import Mountain from 'lucide-react-native/icons/mountain';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow, SwitchRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { describeTimeZone } from '../shared/timeZones.ts';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { AllianceDetailsFields, AllianceDetailsFormSchema } from './AllianceDetailsFields.tsx';
import { LeaveSection } from './LeaveSection.tsx';

const SettingsFormSchema = v.object({ ...AllianceDetailsFormSchema.entries, isCanyonEnabled: v.boolean() });

export const AllianceSettingsScreen = observer(function AllianceSettingsScreen(): ReactElement {
  return useAlliance().isLeader ? <SettingsForm /> : <SettingsSummary />;
});

const SettingsForm = observer(function SettingsForm(): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const { name, tag, server, timeZone, isCanyonEnabled } = alliance.profile;
  const form = useForm({
    resolver: valibotResolver(SettingsFormSchema),
    // Untouched fields follow another R5's edits.
    values: { name, tag, server: String(server), timeZone, isCanyonEnabled },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: canyonField } = useController({ control: form.control, name: 'isCanyonEnabled' });
  const { isDirty } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const saveSettings = form.handleSubmit(async (settings) => {
    if (!(await alliance.submit(updateAlliance, settings))) return;
    showToast({ kind: 'success', title: t('common.saved') });
    leaveScreen(goBack);
  });
  const footer = (
    <>
      {alliance.isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
      <Button label={t('common.save')} isDisabled={alliance.isOffline || !isDirty} onPress={saveSettings} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('alliance.settings.title')} />} footer={footer}>
      <FormProvider {...form}>
        <AllianceDetailsFields isDisabled={alliance.isOffline} />
      </FormProvider>
      <RowGroup>
        <SwitchRow
          title={t('alliance.settings.canyon')}
          subtitle={t('alliance.settings.canyonHint')}
          leading={<IconTile icon={Mountain} color="canyon" />}
          value={canyonField.value}
          onChange={canyonField.onChange}
          isDisabled={alliance.isOffline}
        />
      </RowGroup>
      <LeaveSection />
    </Screen>
  );
});

const SettingsSummary = observer(function SettingsSummary(): ReactElement {
  const { profile } = useAlliance();
  const rows = [
    { label: t('alliance.details.name'), value: profile.name },
    { label: t('alliance.details.tag'), value: profile.tag },
    { label: t('alliance.details.server'), value: String(profile.server) },
    { label: t('alliance.details.timeZone'), value: describeTimeZone(profile.timeZone).title },
    {
      label: t('alliance.settings.canyon'),
      value: profile.isCanyonEnabled ? t('alliance.settings.on') : t('alliance.settings.off'),
    },
  ];
  return (
    <Screen header={<StackHeader title={t('alliance.settings.title')} />}>
      <RowGroup>
        {rows.map(({ label, value }) => (
          <ListRow
            key={label}
            title={label}
            trailing={
              <Text color="textSecondary" align="right" style={{ maxWidth: '60%' }}>
                {value}
              </Text>
            }
          />
        ))}
      </RowGroup>
      <Footnote>{t('alliance.settings.leaderOnly')}</Footnote>
      <LeaveSection />
    </Screen>
  );
});
