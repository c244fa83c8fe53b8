import { removeMember, unlinkAccount } from '@alliance/core/members/memberCommands';
import { canManageMember } from '@alliance/core/members/ranks';
import { router } from 'expo-router';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Unlink from 'lucide-react-native/icons/unlink';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/Button.tsx';
import { useDialogs, type MenuItem } from '../../../ui/dialogs.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import type { MemberProps } from '../MemberRoute.tsx';

/** An officer's actions on a member. One's own membership ends in the alliance settings instead. */
export function MemberMenuButton({ member }: MemberProps): ReactElement {
  const alliance = useAlliance();
  const { confirm, showMenu } = useDialogs();
  const { id: memberId, name } = member;

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.unlink.title', { name }),
      message: t('members.unlink.message', { name }),
      confirmLabel: t('members.unlink.action'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(unlinkAccount, { memberId });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.remove.title', { name }),
      message: t('members.remove.message'),
      confirmLabel: t('members.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(removeMember, { memberId });
  }

  function applyRestrictions(item: MenuItem): MenuItem {
    if (!canManageMember(alliance.actor, member)) return { ...item, isDisabled: true, detail: t('members.leaderOnly') };
    return alliance.isOffline ? { ...item, isDisabled: true, detail: t('common.needsConnection') } : item;
  }

  function openMenu(): void {
    const isOtherActiveMember = member.status === 'active' && memberId !== alliance.actor.memberId;
    const items: (MenuItem | false)[] = [
      {
        label: t('members.merge.action'),
        detail: t('members.merge.actionDetail'),
        icon: Merge,
        onPress: () => router.push(`/members/${memberId}/merge`),
      },
      isOtherActiveMember &&
        member.hasAccount && {
          label: t('members.unlink.action'),
          detail: t('members.unlink.detail'),
          icon: Unlink,
          onPress: confirmUnlink,
        },
      isOtherActiveMember && {
        label: t('members.remove.action'),
        icon: UserMinus,
        isDestructive: true,
        onPress: confirmRemoval,
      },
    ];
    showMenu({ title: name, items: items.map((item) => item && applyRestrictions(item)) });
  }

  return <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />;
}
