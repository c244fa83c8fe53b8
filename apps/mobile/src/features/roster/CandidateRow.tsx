import { getPower, type PowerBasis } from '@alliance/core/members/power';
import type { Member } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { rosterSlots } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Avatar } from '../../ui/Avatar.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { useCandidateNote } from './useCandidateNote.ts';

interface CandidateRowProps extends MatchProps {
  readonly member: Member;
  readonly basis: PowerBasis;
  /** Counts from 1 across all groups. */
  readonly position: number;
  /** Makes the row editable, with a drag handle. */
  readonly onPress?: () => void;
}

export const CandidateRow = observer(function CandidateRow({
  match,
  member,
  basis,
  position,
  onPress,
}: CandidateRowProps): ReactElement {
  const { view, actor } = useAlliance();
  const slotKey = { matchId: match.id, memberId: member.id };
  const candidateNote = useCandidateNote(match, member);
  const note = view.get(rosterSlots, slotKey)?.hasWithdrawn
    ? { text: t('roster.withdrawn'), isWarning: true }
    : candidateNote;
  const power = getPower(member, basis);
  return (
    <Row gap={0}>
      <View style={[styles.content, onPress && styles.contentBeforeHandle]}>
        <ListRow
          title={member.name}
          titleColor={member.id === actor.memberId ? 'accent' : undefined}
          subtitle={note?.text}
          subtitleColor={note?.isWarning ? 'danger' : undefined}
          leading={
            <Row>
              <Text variant="number" color="textMuted" align="right" style={styles.position}>
                {position}
              </Text>
              <Avatar name={member.name} size={32} />
            </Row>
          }
          trailing={
            <PendingChip isPending={view.isPending(rosterSlots, slotKey)}>
              {power === null ? (
                <Chip label={t('roster.noPower')} color="accent" icon={TriangleAlert} />
              ) : (
                <Text variant="number">{formatCompactAmount(power)}</Text>
              )}
            </PendingChip>
          }
          onPress={onPress}
        />
      </View>
      {onPress && (
        <Sortable.Handle>
          <View aria-hidden testID={`drag-${member.name}`} style={styles.handle}>
            <GripVertical size={18} color={colors.textMuted} />
          </View>
        </Sortable.Handle>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, marginLeft: -spacing.tiny },
  contentBeforeHandle: { marginRight: -spacing.screen },
  position: { minWidth: 18, fontSize: 16 },
  handle: { width: MIN_TOUCH_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
});
