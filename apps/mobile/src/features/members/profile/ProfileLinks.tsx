import { hasPro } from '@alliance/core/alliance/profile';
import { router } from 'expo-router';
import { t } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Heart from 'lucide-react-native/icons/heart';
import Tags from 'lucide-react-native/icons/tags';
import UserSearch from 'lucide-react-native/icons/user-search';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../../ui/Card.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import type { MemberProps } from '../MemberRoute.tsx';

export const ProfileLinks = observer(function ProfileLinks({
  member,
  canEdit,
}: MemberProps & { readonly canEdit: boolean }): ReactElement {
  const { profile, clock, actor } = useAlliance();
  const path = `/members/${member.id}`;
  const canPlan = canEdit && member.status === 'active';
  return (
    <Section title={t('members.links.title')}>
      <RowGroup>
        {member.status === 'active' && member.id !== actor.memberId && (
          <ListRow
            title={t('kudos.send.title')}
            leading={<IconTile icon={Heart} color="kudos" />}
            onPress={() => router.push(`/kudos/send?memberId=${member.id}`)}
          />
        )}
        {canPlan && (
          <ListRow
            title={t('members.links.availability')}
            leading={<IconTile icon={CalendarCheck} color="success" />}
            onPress={() => router.push(`${path}/availability`)}
          />
        )}
        {canPlan && (
          <ListRow
            title={t('members.links.timeOff')}
            leading={<IconTile icon={CalendarOff} color="desert" />}
            onPress={() => router.push(`${path}/time-off`)}
          />
        )}
        {(canEdit || member.aliases.length > 0) && (
          <ListRow
            title={t('members.links.names')}
            subtitle={member.aliases.join(', ') || t('members.links.noNames')}
            leading={<IconTile icon={Tags} color="shield" />}
            onPress={canEdit ? () => router.push(`${path}/names`) : undefined}
          />
        )}
        <ListRow
          title={t('members.links.history')}
          leading={<IconTile icon={UserSearch} color="canyon" />}
          trailing={!hasPro(profile, clock.observeMinute()) && <Chip label={t('common.pro')} color="accent" />}
          onPress={() => router.push(`${path}/history`)}
        />
      </RowGroup>
    </Section>
  );
});
