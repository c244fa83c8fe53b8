import type { Member } from '@alliance/core/members/tables';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { signups } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services.ts';
import { colors, getTint, MIN_TOUCH_SIZE, radii } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';

interface SignupRowProps extends MatchProps {
  readonly member: Member;
  readonly isInOtherTeam: boolean;
}

/** Officers answer for the member with the two toggles. Tapping the chosen one again removes the answer. */
export const SignupRow = observer(function SignupRow({ match, member, isInOtherTeam }: SignupRowProps): ReactElement {
  const alliance = useAlliance();
  const { playHaptic } = useServices();
  const key = { matchId: match.id, memberId: member.id };
  const signup = alliance.view.get(signups, key);

  function toggleAnswer(available: boolean): void {
    playHaptic('selection');
    void alliance.submit(setAvailability, { ...key, available: signup?.available === available ? null : available });
  }

  const toggles = [true, false].map((available) => (
    <AnswerToggle
      key={String(available)}
      name={member.name}
      available={available}
      isChosen={signup?.available === available}
      onPress={() => toggleAnswer(available)}
    />
  ));
  return (
    <MemberRow
      member={member}
      subtitle={isInOtherTeam ? t('signups.otherTeam') : signup && t(`signups.sources.${signup.source}`)}
      trailing={<PendingChip isPending={alliance.view.isPending(signups, key)} />}
      action={alliance.isOfficer && !match.isClosed && toggles}
    />
  );
});

interface AnswerToggleProps {
  readonly name: string;
  readonly available: boolean;
  readonly isChosen: boolean;
  readonly onPress: () => void;
}

function AnswerToggle({ name, available, isChosen, onPress }: AnswerToggleProps): ReactElement {
  const Icon = available ? Check : X;
  const color = available ? 'success' : 'danger';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={available ? t('signups.setAvailable', { name }) : t('signups.setUnavailable', { name })}
      onPress={onPress}
      style={[styles.toggle, isChosen && { backgroundColor: getTint(color, 0.2) }]}
    >
      <Icon size={18} strokeWidth={2.4} color={isChosen ? colors[color] : colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
});
