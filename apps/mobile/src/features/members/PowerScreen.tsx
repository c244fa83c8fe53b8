import { getPower, POWER_BASES, type PowerBasis } from '@alliance/core/members/power';
import { setPower } from '@alliance/core/members/powerCommands';
import type { Member } from '@alliance/core/members/tables';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { AmountTextSchema } from '@alliance/core/numbers/parseAmount';
import { getGameDay } from '@alliance/core/time/gameTime';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { fonts } from '../../ui/theme.ts';
import { AMOUNT_INPUT_PROPS } from '../shared/AmountEntryList.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MemberProps } from './MemberRoute.tsx';

const PowerFormSchema = v.object({ total: AmountTextSchema, hero: AmountTextSchema });

function describeLastReading(member: Member, basis: PowerBasis): string {
  const power = getPower(member, basis);
  const date = member[`${basis}PowerDate`];
  if (power === null || date === null) return t('members.power.noReading');
  return t('members.power.lastReading', { amount: formatAmount(power), date: formatDayAndMonth(date) });
}

/** The fields start blank, so that an old value is never saved as today's reading by accident. */
export function PowerScreen({ member }: MemberProps): ReactElement {
  const alliance = useAlliance();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: valibotResolver(PowerFormSchema),
    defaultValues: { total: '', hero: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const savePower = handleSubmit(async (values) => {
    const date = getGameDay(alliance.clock.getCurrentTime(), alliance.profile.resetTime);
    const entries = POWER_BASES.map((basis) => ({ memberId: member.id, basis, value: values[basis] })).filter(
      ({ value }) => value !== null,
    );
    if (entries.length === 0 || (await alliance.submit(setPower, { date, entries }))) leaveScreen(goBack);
  });
  return (
    <Screen
      header={<StackHeader title={t('members.power.update')} subtitle={member.name} />}
      footer={<Button label={t('common.save')} isDisabled={!formState.isDirty} onPress={savePower} />}
    >
      {POWER_BASES.map((basis) => (
        <FormTextField
          key={basis}
          {...AMOUNT_INPUT_PROPS}
          control={control}
          name={basis}
          label={t(`members.power.${basis}`)}
          hint={describeLastReading(member, basis)}
          autoFocus={basis === 'total'}
          returnKeyType={basis === 'total' ? 'next' : 'done'}
          onSubmitEditing={() => (basis === 'total' ? setFocus('hero') : void savePower())}
          style={{ fontFamily: fonts.number, fontSize: 24 }}
        />
      ))}
      <Footnote>{t('members.power.hint')}</Footnote>
    </Screen>
  );
}
