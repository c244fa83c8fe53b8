import type { ReviewRow } from '@alliance/core/scans/review';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { DecidedRow } from './DecidedRow.tsx';
import { ImageSection } from './ImageSection.tsx';
import { QuestionCard, type RowSheetMode } from './QuestionCard.tsx';
import { ReviewHeader } from './ReviewHeader.tsx';
import { RowSheet } from './RowSheet.tsx';
import { FooterNote } from './ScanNotices.tsx';
import type { ScanStepProps } from './useImagePicker.ts';

interface RowsReviewProps extends ScanStepProps {
  readonly onConfirm: () => Promise<void>;
}

export const RowsReview = observer(function RowsReview({ draft, picker, onConfirm }: RowsReviewProps): ReactElement {
  const { activeMembers, isOffline } = useAlliance();
  const { confirm } = useDialogs();
  const [sheet, setSheet] = useState<{ row: ReviewRow; mode: RowSheetMode } | null>(null);
  const { rows, blocker } = draft.review;
  const openRows = rows.filter(({ problem }) => problem !== null);
  const savedRows = rows.filter(({ entry }) => entry !== null);
  const skippedRows = rows.filter(({ entry, problem }) => entry === null && problem === null);
  const readImages = draft.state.images.filter(({ result }) => result !== null);

  function getButtonLabel(): string {
    if (blocker === null) return t('scans.review.confirm', { count: savedRows.length });
    if (blocker === 'rows') return t('scans.review.blockedByRows', { count: openRows.length });
    return t(`scans.review.blockers.${blocker}`);
  }

  function confirmUnreadImages(): Promise<boolean> {
    return confirm({
      title: t('scans.images.unreadTitle', { count: draft.unreadImages.length }),
      message: t('scans.images.unreadMessage'),
      confirmLabel: t('scans.images.saveAnyway'),
    });
  }

  async function confirmReview(): Promise<void> {
    if (draft.unreadImages.length === 0 || (await confirmUnreadImages())) await onConfirm();
  }

  function matchRow({ reading }: ReviewRow, memberId: string): void {
    if (reading.value !== null) draft.decideRow(reading, { action: 'match', memberId, value: reading.value });
  }

  return (
    <>
      <SectionedList
        sections={[
          { key: 'open', items: openRows, hasSeparateCards: true },
          { key: 'saved', title: t('scans.review.matched'), trailing: savedRows.length, items: savedRows },
          { key: 'skipped', title: t('scans.review.skipped'), trailing: skippedRows.length, items: skippedRows },
        ]}
        getKey={({ reading }) => reading.key}
        renderItem={(row) =>
          row.problem ? (
            <QuestionCard draft={draft} row={row} problem={row.problem} onOpen={(mode) => setSheet({ row, mode })} />
          ) : (
            <DecidedRow draft={draft} row={row} onPress={() => setSheet({ row, mode: 'edit' })} />
          )
        }
        header={<ReviewHeader draft={draft} picker={picker} />}
        footer={<ImageSection title={t('scans.images.title')} draft={draft} images={readImages} />}
      />
      <Footer>
        <Button label={getButtonLabel()} isDisabled={blocker !== null || isOffline} onPress={confirmReview} />
        <FooterNote />
      </Footer>
      {sheet?.mode === 'chooseMember' && (
        <MemberPicker
          title={t('scans.review.questions.unmatched')}
          members={activeMembers}
          onSelect={({ id }) => matchRow(sheet.row, id)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && sheet.mode !== 'chooseMember' && (
        <RowSheet draft={draft} row={sheet.row} startsAsNew={sheet.mode === 'add'} onClose={() => setSheet(null)} />
      )}
    </>
  );
});
