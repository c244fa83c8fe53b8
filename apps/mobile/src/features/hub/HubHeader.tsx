import { countReceivedKudos } from '@alliance/core/kudos/kudosQueries';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import { router } from 'expo-router';
import { t } from 'i18next';
import Heart from 'lucide-react-native/icons/heart';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useAlliance } from '../shell/contexts.ts';

export const HubHeader = observer(function HubHeader(): ReactElement {
  const { view, clock, profile, ownMember } = useAlliance();
  const { tag, name, server, timeZone } = profile;
  const count = countReceivedKudos(view, ownMember.id, getZonedWeek(clock.observeMinute(), timeZone));
  const actions = (
    <>
      <Touchable onPress={() => router.push('/kudos')} style={styles.badge}>
        <Chip label={t('hub.kudos', { count })} icon={Heart} color="kudos" />
      </Touchable>
      <Touchable aria-label={t('settings.title')} onPress={() => router.push('/settings')}>
        <Avatar name={ownMember.name} size={MIN_TOUCH_SIZE} />
      </Touchable>
    </>
  );
  return <TabHeader title={t('hub.title')} overline={t('hub.overline', { tag, name, server })} actions={actions} />;
});

const styles = StyleSheet.create({ badge: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
