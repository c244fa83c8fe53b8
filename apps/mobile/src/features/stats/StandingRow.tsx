import type { Member } from '@alliance/core/members/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { joinDetails, NO_VALUE } from './formatStats.ts';

const PODIUM_SIZE = 3;

interface StandingRowProps extends Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
  readonly member: Member;
  /** Null for a member with no record. */
  readonly position: number | null;
  readonly isOwn: boolean;
  /** The value. */
  readonly children: ReactNode;
}

export function StandingRow({ member, position, isOwn, subtitle, subtitleColor, children }: StandingRowProps): ReactElement {
  const isOnPodium = position !== null && position <= PODIUM_SIZE;
  const leading = (
    <Row>
      <Text variant="number" color={isOnPodium ? 'accent' : 'textMuted'} align="center" style={styles.position}>
        {position ?? NO_VALUE}
      </Text>
      <Avatar name={member.name} size={32} />
    </Row>
  );
  return (
    <ListRow
      title={member.name}
      titleColor={isOwn ? 'accent' : undefined}
      subtitle={joinDetails([isOwn ? t('common.you') : null, subtitle])}
      subtitleColor={subtitleColor}
      leading={leading}
      trailing={children}
      onPress={() => router.push(`/members/${member.id}`)}
    />
  );
}

const styles = StyleSheet.create({ position: { minWidth: 22 } });
