import type { Member } from '@alliance/core/members/tables';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';

const PODIUM_SIZE = 3;

interface RankingRowProps extends Pick<ListRowProps, 'subtitle' | 'subtitleColor' | 'trailing' | 'onPress'> {
  readonly member: Member;
  /** Omitted for a member without a record. */
  readonly position?: number;
}

export const RankingRow = observer(function RankingRow({
  member,
  position,
  subtitle,
  ...rowProps
}: RankingRowProps): ReactElement {
  const isOwn = useAlliance().actor.memberId === member.id;
  const leading = (
    <Row>
      {position !== undefined && (
        <Text
          variant="number"
          color={position <= PODIUM_SIZE ? 'accent' : 'textMuted'}
          align="center"
          style={styles.position}
        >
          {position}
        </Text>
      )}
      <Avatar name={member.name} />
    </Row>
  );
  return (
    <ListRow
      title={isOwn ? t('scores.ownName', { name: member.name }) : member.name}
      titleColor={isOwn ? 'accent' : undefined}
      subtitle={member.status === 'left' ? t('common.formerMember') : subtitle}
      leading={leading}
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({ position: { minWidth: 22 } });
