import type { EntryRow } from '@alliance/core/contributions/entryRows';
import { getMetricValue, type MetricPeriod } from '@alliance/core/contributions/metrics';
import { members } from '@alliance/core/members/tables';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { AmountEntryList } from '../shared/AmountEntryList.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getRowSubtitle } from './rowText.ts';
import { getCellKey, useRecordsDraft, type RecordsDraft } from './useRecordsDraft.ts';

export interface RecordsListProps {
  readonly period: MetricPeriod;
  readonly rows: readonly EntryRow[];
  readonly header: ReactNode;
  /** Shown when `rows` is empty. */
  readonly empty: ReactElement;
}

interface RecordsEditorProps extends RecordsListProps {
  readonly draftKey: string;
  /** Brings a member's cell into view. */
  readonly onReveal: (period: MetricPeriod, memberName: string) => void;
}

/** The officers' grid. It alone observes the draft, so that a keystroke does not list the rows again. */
export const RecordsEditor = observer(function RecordsEditor(props: RecordsEditorProps): ReactElement {
  const { period, rows, header, empty, draftKey, onReveal } = props;
  const { view, isOffline } = useAlliance();
  const draft = useRecordsDraft(draftKey);
  const entries = rows.map((row) => {
    const cellKey = getCellKey(period, row.member.id);
    const isPending = isOffline && getMetricValue(view.confirmed, row.member.id, period) !== row.value;
    const subtitle = getRowSubtitle(row, period, isPending);
    return { cellKey, name: row.member.name, subtitle, hasWarning: row.shortfall > 0, text: draft.getText(cellKey) };
  });
  return (
    <>
      <ScrollArea>
        {header}
        {entries.length > 0 ? (
          <>
            {period.metric === 'vsWeekly' && <Footnote>{t('records.weeklyTotalNote')}</Footnote>}
            <AmountEntryList entries={entries} onChange={draft.setText} />
            <Footnote>{t('records.entryNote')}</Footnote>
          </>
        ) : (
          empty
        )}
      </ScrollArea>
      {(draft.changes.length > 0 || draft.firstInvalidCell) && <DraftFooter draft={draft} onReveal={onReveal} />}
    </>
  );
});

function DraftFooter({
  draft,
  onReveal,
}: { readonly draft: RecordsDraft } & Pick<RecordsEditorProps, 'onReveal'>): ReactElement {
  const { view } = useAlliance();
  const { confirm } = useDialogs();
  const { showToast, playHaptic } = useServices();

  async function saveDraft(): Promise<void> {
    Keyboard.dismiss();
    const { firstInvalidCell } = draft;
    if (firstInvalidCell) {
      const { memberId, ...period } = firstInvalidCell;
      const name = view.get(members, { id: memberId })?.name ?? '';
      onReveal(period, name);
      showToast({ kind: 'error', title: t('records.fixValue', { name }) });
    } else if (await draft.save()) {
      playHaptic('success');
      showToast({ kind: 'success', title: t('common.saved') });
    }
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) draft.clear();
  }

  return (
    <Footer>
      <Row>
        <Button label={t('common.discard')} variant="secondary" onPress={() => void discardDraft()} />
        <Button
          label={t('records.save', { count: draft.changes.length + draft.invalidCount })}
          fills
          onPress={saveDraft}
        />
      </Row>
    </Footer>
  );
}
