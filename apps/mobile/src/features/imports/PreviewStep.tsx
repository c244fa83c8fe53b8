import { createImportInput } from '@alliance/core/imports/createImportInput';
import { importRecords } from '@alliance/core/imports/importCommands';
import {
  countEntries,
  countUnreadableRows,
  listSavedEntries,
  type PreviewEntry,
} from '@alliance/core/imports/previewImport';
import type { CellProblem } from '@alliance/core/imports/problems';
import { getCellReference } from '@alliance/core/imports/sheet';
import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { members } from '@alliance/core/members/tables';
import { t } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList, type ListSection } from '../../ui/SectionedList.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { EntryRow } from './EntryRow.tsx';
import type { ImportDraft } from './ImportDraft.ts';
import { PreviewSummary } from './PreviewSummary.tsx';
import { CellSheet, ProblemRow } from './ProblemRow.tsx';

const STATUS_ORDER = ['unmatched', 'new', 'changed', 'skipped', 'unchanged'] as const;

interface PreviewStepProps {
  readonly draft: ImportDraft;
  readonly onSaved: (savedEntries: readonly PreviewEntry[]) => void;
}

/** Waits for the history that the sheet covers, since a value that is not loaded would look new. */
export const PreviewStep = observer(function PreviewStep({ draft, onSaved }: PreviewStepProps): ReactElement {
  return (
    <HistoryGate from={draft.preview.historyStart} isPadded>
      <PreviewList draft={draft} />
      <SaveFooter draft={draft} onSaved={onSaved} />
    </HistoryGate>
  );
});

const PreviewList = observer(function PreviewList({ draft }: { readonly draft: ImportDraft }): ReactElement {
  const { view } = useAlliance();
  const [editedProblem, setEditedProblem] = useState<CellProblem | null>(null);
  const [linkedEntry, setLinkedEntry] = useState<PreviewEntry | null>(null);
  const { entries, problems } = draft.preview;
  const sections: ListSection<CellProblem | PreviewEntry>[] = [
    { key: 'problems', title: t('imports.preview.unreadable'), trailing: problems.length, items: problems },
    ...STATUS_ORDER.map((status) => {
      const items = entries.filter((entry) => entry.status === status);
      return { key: status, title: t(`imports.preview.statuses.${status}`), trailing: items.length, items };
    }),
  ];
  return (
    <>
      <SectionedList
        sections={sections}
        getKey={(item) => ('code' in item ? getCellReference(item) : item.key)}
        renderItem={(item) =>
          'code' in item ? (
            <ProblemRow draft={draft} problem={item} onPress={() => setEditedProblem(item)} />
          ) : (
            <EntryRow draft={draft} entry={item} onChooseMember={() => setLinkedEntry(item)} />
          )
        }
        header={<PreviewSummary draft={draft} />}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('imports.preview.emptyTitle')}
            message={t('imports.preview.emptyMessage')}
          />
        }
      />
      {editedProblem && <CellSheet draft={draft} problem={editedProblem} onClose={() => setEditedProblem(null)} />}
      {linkedEntry && (
        <MemberPicker
          title={t('imports.preview.whoIs', { name: linkedEntry.name })}
          members={sortMembersByName(view.list(members))}
          getSubtitle={({ status }) => (status === 'active' ? undefined : t('common.formerMember'))}
          onSelect={({ id }) => draft.decide(linkedEntry.key, { type: 'link', memberId: id })}
          onClose={() => setLinkedEntry(null)}
        />
      )}
    </>
  );
});

const SaveFooter = observer(function SaveFooter({ draft, onSaved }: PreviewStepProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { playHaptic } = useServices();
  const { preview } = draft;
  const savedEntries = listSavedEntries(preview.entries);

  async function saveImport(): Promise<void> {
    const leftOutCount = countEntries(preview, 'unmatched') + countUnreadableRows(preview);
    const isConfirmed =
      leftOutCount === 0 ||
      (await confirm({
        title: t('imports.preview.leaveOutTitle', { count: leftOutCount }),
        message: t('imports.preview.leaveOutMessage'),
        confirmLabel: t('imports.preview.leaveOutConfirm'),
      }));
    if (!isConfirmed || !(await alliance.submit(importRecords, createImportInput(preview, alliance.createId)))) return;
    playHaptic('success');
    onSaved(savedEntries);
  }

  const count = savedEntries.length;
  return (
    <Footer>
      {alliance.isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
      <Button
        label={count > 0 ? t('imports.preview.save', { count }) : t('imports.preview.nothingToSave')}
        isDisabled={count === 0 || alliance.isOffline || preview.exceededLimit !== null}
        onPress={saveImport}
      />
    </Footer>
  );
});
