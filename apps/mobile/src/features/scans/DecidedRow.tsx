import { members } from '@alliance/core/members/tables';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { findReturningMember, type ReviewRow } from '@alliance/core/scans/review';
import { getStoredValue } from '@alliance/core/scans/target';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing } from '../../ui/theme.ts';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { ScanDraftProps } from './ScanDraft.ts';

interface DecidedRowProps extends ScanDraftProps {
  readonly row: ReviewRow;
  readonly onPress: () => void;
}

/** A row that will be saved or skipped. */
export const DecidedRow = observer(function DecidedRow({ draft, row, onPress }: DecidedRowProps): ReactElement {
  const { view } = useAlliance();
  const { reading, entry, basis, role, isDecided } = row;
  if (!entry) {
    return (
      <ListRow
        title={reading.name || t('scans.review.noName')}
        titleColor="textSecondary"
        subtitle={reading.isOtherAlliance ? t('scans.review.otherAlliance') : undefined}
        trailing={
          <Text variant="number" color="textMuted">
            {reading.value === null ? '' : formatAmount(reading.value)}
          </Text>
        }
        onPress={onPress}
      />
    );
  }

  const member = view.get(members, { id: entry.memberId });
  const storedValue = member ? getStoredValue(view, draft.state.target, member, basis) : null;
  const isChanged = storedValue !== null && storedValue !== entry.value;
  const isReturning =
    entry.action === 'add' && findReturningMember(view.listBy(members, 'status', 'left'), entry.name) !== undefined;
  const notes = [
    entry.action === 'add' && t(isReturning ? 'scans.review.returningMember' : 'scans.review.addNew'),
    role && t(`scans.review.roles.${role}`),
    basis && t(`scans.review.bases.${basis}`),
  ];
  const figures = (
    <Row gap={spacing.card}>
      {isDecided ? (
        <Check size={16} color={colors.success} />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('scans.review.percent', { percent: Math.floor(reading.confidence * 100) })}
        </Text>
      )}
      <Column gap={0} align="flex-end">
        <Text variant="number">{formatAmount(entry.value)}</Text>
        {isChanged && (
          <Text variant="chip" color="accent">
            {t('scans.review.previous', { amount: formatAmount(storedValue) })}
          </Text>
        )}
      </Column>
    </Row>
  );
  return (
    <MemberRow
      member={entry.action === 'add' ? entry : (member ?? reading)}
      subtitle={notes.filter(Boolean).join('\n')}
      hasWideAction
      trailing={figures}
      onPress={onPress}
    />
  );
});
