import { hasPro } from '@alliance/core/alliance/profile';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { router } from 'expo-router';
import { t } from 'i18next';
import sumBy from 'lodash/sumBy.js';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Figures } from '../../ui/Figures.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { InviteCard } from './InviteCard.tsx';
import { JoinRequestSection } from './JoinRequestSection.tsx';
import { ToolGrid } from './ToolGrid.tsx';
import { ADD_MEMBER_LINKS, MEMBER_TOOL_LINKS, OFFICER_TOOL_LINKS } from './toolLinks.ts';

export const AllianceOverview = observer(function AllianceOverview(): ReactElement {
  const { isOfficer, activeMembers } = useAlliance();
  return (
    <ScrollArea>
      {isOfficer ? <InviteCard /> : <IdentityCard />}
      <JoinRequestSection />
      {activeMembers.length === 1 ? <FirstMembersPrompt /> : <AllianceFigures />}
      <ToolGrid title={t('alliance.tools')} links={MEMBER_TOOL_LINKS} />
      {isOfficer && <ToolGrid title={t('alliance.officerTools')} links={OFFICER_TOOL_LINKS} />}
    </ScrollArea>
  );
});

const IdentityCard = observer(function IdentityCard(): ReactElement {
  const { profile, ownMember } = useAlliance();
  return (
    <HeroCard color="accent" onPress={() => router.push(`/members/${ownMember.id}`)}>
      <Text variant="label" color="accent">
        {t('alliance.tagAndServer', { tag: profile.tag, server: profile.server })}
      </Text>
      <Text variant="title">{profile.name}</Text>
      <Text variant="caption" color="textSecondary">
        {t('alliance.ownRank', { name: ownMember.name, rank: ownMember.rank })}
      </Text>
    </HeroCard>
  );
});

const AllianceFigures = observer(function AllianceFigures(): ReactElement {
  const { activeMembers } = useAlliance();
  const totalPower = sumBy(activeMembers, (member) => member.totalPower ?? 0);
  return (
    <Figures
      figures={[
        { label: t('alliance.figures.members'), value: activeMembers.length },
        { label: t('alliance.figures.power'), value: totalPower > 0 ? formatCompactAmount(totalPower) : '–' },
        { label: t('alliance.figures.accounts'), value: activeMembers.filter((member) => member.hasAccount).length },
      ]}
    />
  );
});

const FirstMembersPrompt = observer(function FirstMembersPrompt(): ReactElement {
  const { profile, clock } = useAlliance();
  const isPro = hasPro(profile, clock.observeMinute());
  return (
    <>
      <EmptyState icon={Users} title={t('alliance.empty.title')} message={t('alliance.empty.message')} />
      <RowGroup>
        {ADD_MEMBER_LINKS.map(({ getLabel, getDetail, icon, color, href, needsPro }) => (
          <ListRow
            key={getLabel()}
            title={getLabel()}
            subtitle={getDetail?.()}
            leading={<IconTile icon={icon} color={color} />}
            trailing={needsPro && !isPro ? <Chip label={t('common.pro')} color="accent" /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </>
  );
});
