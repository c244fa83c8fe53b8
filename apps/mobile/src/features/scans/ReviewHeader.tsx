import { POWER_BASES } from '@alliance/core/members/power';
import { findRankingGaps } from '@alliance/core/scans/mergeRows';
import { applyChoice, listAddableRows, type RowDecision } from '@alliance/core/scans/review';
import { BoardKindSchema } from '@alliance/core/scans/target';
import { t } from 'i18next';
import sumBy from 'lodash/sumBy';
import Check from 'lucide-react-native/icons/check';
import ListX from 'lucide-react-native/icons/list-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { Field } from '../../ui/TextField.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { ImageSection } from './ImageSection.tsx';
import type { ScanDraftProps } from './ScanDraft.ts';
import { TargetPeriodFields } from './TargetPeriodFields.tsx';
import type { ScanStepProps } from './useImagePicker.ts';

/** The summary of a review, and everything to decide that concerns more than one row. */
export const ReviewHeader = observer(function ReviewHeader({ draft, picker }: ScanStepProps): ReactElement {
  const { results, review } = draft;
  const { kind } = draft.state.target;
  const repeatCount = sumBy(results, ({ rows }) => rows.length) - review.rows.length;
  const openCount = review.rows.filter(({ problem }) => problem !== null).length;
  const sourceParts = [
    t('scans.review.source', { count: results.length }),
    repeatCount > 0 && t('scans.review.repeats', { count: repeatCount }),
  ];
  return (
    <>
      <Column gap={0}>
        <Row justify="space-between" wraps>
          <Text role="heading" variant="title">
            {t('scans.review.rowsRead', { count: review.rows.length })}
          </Text>
          {openCount > 0 && (
            <Chip label={t('scans.review.toCheck', { count: openCount })} color="accent" icon={TriangleAlert} />
          )}
          {review.blocker === null && draft.unreadImages.length === 0 && (
            <Chip label={t('scans.review.allChecked')} color="success" icon={Check} />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {sourceParts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <OtherBoardBanner draft={draft} />
      {review.blocker === 'otherPower' && (
        <Banner icon={TriangleAlert} color="danger" message={t('scans.review.otherPower')} />
      )}
      <GapBanner draft={draft} picker={picker} />
      <ImageSection title={t('scans.images.notRead')} draft={draft} images={draft.unreadImages} />
      <TargetPeriodFields draft={draft} />
      {kind === 'participants' && <ParticipantOptions draft={draft} />}
      {kind === 'members' && <AddAllButton draft={draft} />}
    </>
  );
});

const OtherBoardBanner = observer(function OtherBoardBanner({ draft }: ScanDraftProps): ReactElement | null {
  const { otherBoard } = draft.review;
  const { kind } = draft.state.target;
  if (otherBoard === null || !v.is(BoardKindSchema, kind)) return null;
  const boards = { seen: t(`scans.steps.${otherBoard}`), expected: t(`scans.steps.${kind}`) };
  const button = (
    <Button
      label={t('scans.review.confirmBoard', boards)}
      variant="secondary"
      isSmall
      onPress={() => draft.updateChoices({ boardConfirmedBatchIds: draft.results.map(({ batchId }) => batchId) })}
    />
  );
  return <Banner icon={TriangleAlert} color="danger" message={t('scans.review.otherBoard', boards)} action={button} />;
});

const GapBanner = observer(function GapBanner({ draft, picker }: ScanStepProps): ReactElement | null {
  const gaps = findRankingGaps(draft.mergedRows);
  if (gaps.length === 0) return null;
  const message = t('scans.review.gaps', {
    count: sumBy(gaps, ({ firstPosition, lastPosition }) => lastPosition - firstPosition + 1),
    positions: gaps.map((gap) => [...new Set([gap.firstPosition, gap.lastPosition])].join('–')).join(', '),
  });
  const button = picker.canPick && (
    <Button
      label={t('scans.review.add')}
      accessibilityLabel={t('scans.pick.addMore')}
      variant="secondary"
      isSmall
      onPress={picker.pickImages}
    />
  );
  return <Banner icon={ListX} color="accent" message={message} action={button} />;
});

const ParticipantOptions = observer(function ParticipantOptions({ draft }: ScanDraftProps): ReactElement {
  const { basis, savesRoster } = draft.state.choices;
  return (
    <>
      {draft.mergedRows.some(({ label }) => label !== 'totalPower' && label !== 'heroPower') && (
        <Field label={t('scans.review.basis')} hint={t('scans.review.basisHint')}>
          <SegmentedControl
            label={t('scans.review.basis')}
            options={POWER_BASES.map((value) => ({ value, label: t(`scans.review.bases.${value}`) }))}
            value={basis}
            onChange={(value) => draft.updateChoices({ basis: value })}
          />
        </Field>
      )}
      <RowGroup>
        <SwitchRow
          title={t('scans.review.savesRoster')}
          subtitle={t('scans.review.savesRosterHint')}
          value={savesRoster}
          onChange={(value) => draft.updateChoices({ savesRoster: value })}
        />
      </RowGroup>
    </>
  );
});

const AddAllButton = observer(function AddAllButton({ draft }: ScanDraftProps): ReactElement | null {
  const { createId } = useAlliance();
  const { confirm } = useDialogs();
  const rows = listAddableRows(draft.review);
  if (rows.length < 2) return null;
  const label = t('scans.review.addAll', { count: rows.length });

  async function addAllRows(): Promise<void> {
    const message = t('scans.review.addAllMessage');
    if (!(await confirm({ title: label, message, confirmLabel: t('scans.review.add') }))) return;
    const decisions = rows.reduce(
      (earlierDecisions, { reading, name, value }) =>
        applyChoice<RowDecision>(earlierDecisions, reading, { action: 'add', memberId: createId(), name, value }),
      draft.state.choices.decisions,
    );
    draft.updateChoices({ decisions });
  }

  return <Button label={label} icon={UserPlus} variant="secondary" onPress={addAllRows} />;
});
