import { members } from '@alliance/core/members/tables';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { listSuggestedMemberIds, type ReviewRow, type RowProblem } from '@alliance/core/scans/review';
import { t } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { getTint, radii, spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { CropImage } from './CropImage.tsx';
import type { ScanDraftProps } from './ScanDraft.ts';

const MAX_SUGGESTION_COUNT = 2;
const PILL_PROPS = { isSmall: true, variant: 'secondary' } as const;

export type RowSheetMode = 'chooseMember' | 'edit' | 'add';

interface QuestionCardProps extends ScanDraftProps {
  readonly row: ReviewRow;
  readonly problem: RowProblem;
  readonly onOpen: (mode: RowSheetMode) => void;
}

/** A row that waits for the officer, with the pixels that it was read from. */
export const QuestionCard = observer(function QuestionCard(props: QuestionCardProps): ReactElement {
  const { draft, row, problem, onOpen } = props;
  const { view } = useAlliance();
  const { playHaptic } = useServices();
  const { reading } = row;
  const { value, position } = reading;
  const name = reading.name || t('scans.review.noName');
  // Confirming a duplicate again would change nothing: one of the rows needs another member or a skip.
  const suggestedMembers = (problem === 'duplicate' ? [] : listSuggestedMemberIds(draft.review, row))
    .flatMap((id) => view.get(members, { id }) ?? [])
    .filter(({ status }) => status === 'active')
    .slice(0, MAX_SUGGESTION_COUNT);

  function matchMember(memberId: string, confirmedValue: number): void {
    playHaptic('selection');
    draft.decideRow(reading, { action: 'match', memberId, value: confirmedValue });
  }

  return (
    <Column gap={spacing.small} style={styles.card}>
      <Row justify="space-between" wraps>
        <Text role="heading" variant="bodyStrong">
          {t(`scans.review.questions.${problem}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('scans.review.confidence', { percent: Math.floor(reading.confidence * 100) })}
        </Text>
      </Row>
      <CropImage key={reading.key} batchId={reading.batchId} rowIndex={reading.rowIndex} />
      <Row>
        <Column gap={0} fills>
          <Text variant="caption" color="textMuted">
            {position === null ? t('scans.review.readAs') : `#${position} · ${t('scans.review.readAs')}`}
          </Text>
          <Text variant="bodyStrong">{name}</Text>
        </Column>
        <Text variant="number">{value === null ? t('scans.review.noValue') : formatAmount(value)}</Text>
        <IconButton icon={Pencil} label={t('scans.review.editRow', { name })} onPress={() => onOpen('edit')} />
      </Row>
      <Row wraps style={styles.pills}>
        {value === null ? (
          <Button isSmall label={t('scans.review.enterValue')} onPress={() => onOpen('edit')} />
        ) : (
          <>
            {suggestedMembers.map((member) => (
              <Button
                key={member.id}
                isSmall
                label={member.name}
                variant={member.id === reading.memberId ? 'primary' : 'secondary'}
                onPress={() => matchMember(member.id, value)}
              />
            ))}
            <Button {...PILL_PROPS} label={t('scans.review.other')} onPress={() => onOpen('chooseMember')} />
          </>
        )}
        {problem === 'unmatched' && (
          <Button
            {...PILL_PROPS}
            label={t('scans.review.addNewShort')}
            accessibilityLabel={t('scans.review.addNew')}
            onPress={() => onOpen('add')}
          />
        )}
        <Button
          {...PILL_PROPS}
          label={t('scans.review.skip')}
          onPress={() => draft.decideRow(reading, { action: 'skip' })}
        />
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: spacing.screen,
    paddingBottom: spacing.card,
    borderWidth: 1,
    borderColor: getTint('accent', 0.55),
    borderRadius: radii.card,
  },
  pills: { rowGap: 0 },
});
