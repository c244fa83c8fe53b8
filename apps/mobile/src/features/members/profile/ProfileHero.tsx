import { getPower, POWER_BASES } from '@alliance/core/members/power';
import { isOfficer } from '@alliance/core/members/ranks';
import { members } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { HeroCard } from '../../../ui/HeroCard.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { PendingChip } from '../../shared/PendingChip.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import type { MemberProps } from '../MemberRoute.tsx';

export const ProfileHero = observer(function ProfileHero({ member }: MemberProps): ReactElement {
  const { view, actor } = useAlliance();
  const isActive = member.status === 'active';
  return (
    <HeroCard color={isActive ? 'accent' : 'textMuted'}>
      <Row gap={spacing.card}>
        <Avatar name={member.name} size={56} />
        <Column gap={spacing.tiny} fills>
          <Text role="heading" variant="heading">
            {member.name}
          </Text>
          <Row gap={6} wraps>
            {isActive ? (
              <Chip label={member.rank} color={isOfficer(member) ? 'accent' : 'textSecondary'} />
            ) : (
              <Chip label={t('common.formerMember')} />
            )}
            {member.hasAccount && (
              <Chip
                label={member.id === actor.memberId ? t('common.you') : t('members.onTheApp')}
                icon={Smartphone}
                color="success"
              />
            )}
            <PendingChip isPending={view.isPending(members, member)} />
          </Row>
        </Column>
      </Row>
      <Row align="flex-start" style={{ paddingTop: spacing.small }}>
        {POWER_BASES.map((basis) => {
          const power = getPower(member, basis);
          return (
            <Column key={basis} gap={2} align="flex-start" fills accessible>
              <Text variant="label" color="textSecondary">
                {t(`members.power.${basis}`)}
              </Text>
              {power === null ? (
                <Chip label={t('common.noRecord')} isDashed />
              ) : (
                <Text variant="title">{formatCompactAmount(power)}</Text>
              )}
            </Column>
          );
        })}
      </Row>
    </HeroCard>
  );
});
