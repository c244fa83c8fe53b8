import { members } from '@alliance/core/members/tables';
import { replaceStarter } from '@alliance/core/storms/rosterCommands';
import { findBestReplacement } from '@alliance/core/storms/rosterQueries';
import { rosterSlots } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import UserX from 'lucide-react-native/icons/user-x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';

/** One banner for each starter who has withdrawn, with the best replacement a tap away. */
export const WithdrawalBanners = observer(function WithdrawalBanners({ match }: MatchProps): ReactElement[] {
  const alliance = useAlliance();
  const { view } = alliance;
  const withdrawnSlots = view.listBy(rosterSlots, 'matchId', match.id).filter((slot) => slot.hasWithdrawn);
  return withdrawnSlots.map(({ matchId, memberId }) => {
    const name = view.get(members, { id: memberId })?.name ?? t('common.formerMember');
    const replacement = findBestReplacement(view, match, memberId)?.member;
    if (!replacement)
      return (
        <Banner
          key={memberId}
          icon={UserX}
          color="danger"
          message={t('roster.replacement.messageWithoutReplacement', { name })}
        />
      );
    const button = (
      <Button
        label={t('roster.replacement.action', { name: replacement.name })}
        isSmall
        onPress={() => alliance.submit(replaceStarter, { matchId, memberId, replacementId: replacement.id })}
      />
    );
    return (
      <Banner
        key={memberId}
        icon={UserX}
        color="danger"
        message={t('roster.replacement.message', { name })}
        action={button}
      />
    );
  });
});
