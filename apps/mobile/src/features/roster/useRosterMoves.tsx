import { getPower } from '@alliance/core/members/power';
import type { Member } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import {
  CAPACITIES_BY_GROUP,
  findGroupOf,
  ROSTER_GROUP_NAMES,
  type RosterGroupName,
} from '@alliance/core/storms/rosterGroups';
import { router } from 'expo-router';
import { t } from 'i18next';
import Armchair from 'lucide-react-native/icons/armchair';
import Swords from 'lucide-react-native/icons/swords';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { useDialogs } from '../../ui/dialogs.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import type { RosterEditor } from './RosterEditor.ts';

const ICONS_BY_GROUP = { starters: Swords, substitutes: Armchair, unassigned: UserMinus };

export interface RosterMoves {
  /** Moves `member`, or asks whom to swap with when the group is full. */
  readonly moveMember: (member: Member, groupName: RosterGroupName) => Promise<void>;
  /** The tap alternative to dragging. */
  readonly showMoveMenu: (member: Member) => void;
  /** Render this. */
  readonly swapPicker: ReactElement | undefined;
}

export function useRosterMoves(editor: RosterEditor): RosterMoves {
  const { showMenu } = useDialogs();
  const { playHaptic } = useServices();
  const [swap, setSwap] = useState<{ member: Member; groupName: RosterGroupName }>();
  const getGroupName = (member: Member): RosterGroupName => findGroupOf(editor.groups, member.id) ?? 'unassigned';
  const isFull = (groupName: RosterGroupName): boolean =>
    editor.groups[groupName].length >= CAPACITIES_BY_GROUP[groupName];

  async function moveMember(member: Member, groupName: RosterGroupName): Promise<void> {
    if (groupName === getGroupName(member)) return;
    playHaptic('selection');
    if (isFull(groupName)) setSwap({ member, groupName });
    else await editor.applyMoves([{ memberId: member.id, groupName }]);
  }

  function showMoveMenu(member: Member): void {
    const items = ROSTER_GROUP_NAMES.filter((groupName) => groupName !== getGroupName(member)).map((groupName) => ({
      label: t(`roster.moveTo.${groupName}`),
      detail: isFull(groupName) ? t('roster.groupFull') : undefined,
      icon: ICONS_BY_GROUP[groupName],
      onPress: () => moveMember(member, groupName),
    }));
    const powerItem = getPower(member, editor.basis) === null && {
      label: t('roster.enterPower'),
      icon: Zap,
      onPress: () => router.push(`/members/${member.id}/power`),
    };
    showMenu({ title: member.name, items: [...items, powerItem] });
  }

  function formatPower(member: Member): string {
    const power = getPower(member, editor.basis);
    return power === null ? t('roster.noPower') : formatCompactAmount(power);
  }

  const swapPicker = swap && (
    <MemberPicker
      title={t('roster.swapTitle', { name: swap.member.name })}
      // The weakest member is the likeliest to give way.
      members={editor.groups[swap.groupName].map(({ member }) => member).reverse()}
      getSubtitle={formatPower}
      onSelect={(otherMember) =>
        void editor.applyMoves([
          { memberId: otherMember.id, groupName: getGroupName(swap.member) },
          { memberId: swap.member.id, groupName: swap.groupName },
        ])
      }
      onClose={() => setSwap(undefined)}
    />
  );
  return { moveMember, showMoveMenu, swapPicker };
}
