import { countEntries, countUnreadableRows } from '@alliance/core/imports/previewImport';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Figures } from '../../ui/Figures.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import type { ImportDraft } from './ImportDraft.ts';

/** The counts of the preview, and the choices that apply to many rows at once. */
export const PreviewSummary = observer(function PreviewSummary({
  draft,
}: {
  readonly draft: ImportDraft;
}): ReactElement {
  const { preview } = draft;
  const { exceededLimit } = preview;
  const newCount = countEntries(preview, 'new');
  const unmatchedCount = countEntries(preview, 'unmatched');
  const unreadableCount = countUnreadableRows(preview);
  const unreadableAmounts = preview.problems.filter(({ code }) => code === 'amountUnreadable');
  return (
    <>
      <Figures
        figures={[
          { value: newCount, label: t('imports.preview.statuses.new'), color: newCount > 0 ? 'success' : undefined },
          { value: countEntries(preview, 'changed'), label: t('imports.preview.statuses.changed') },
          {
            value: unmatchedCount + unreadableCount,
            label: t('imports.preview.toCheck'),
            color: unmatchedCount + unreadableCount > 0 ? 'accent' : undefined,
          },
        ]}
      />
      {exceededLimit && (
        <ErrorBanner
          message={t(`imports.preview.limits.${exceededLimit.code}`, { limit: formatAmount(exceededLimit.limit) })}
        />
      )}
      {preview.entries.some(({ member, suggestion }) => !member && !suggestion) && (
        <RowGroup>
          <SwitchRow
            title={t('imports.preview.addsMembers')}
            subtitle={t('imports.preview.addsMembersDetail')}
            value={draft.addsMembers}
            onChange={(addsMembers) => draft.update({ addsMembers })}
          />
        </RowGroup>
      )}
      {unreadableAmounts.length > 1 && (
        <Button
          label={t('imports.preview.clearAmounts', { count: unreadableAmounts.length })}
          variant="secondary"
          onPress={() => draft.replaceCells(unreadableAmounts, '')}
        />
      )}
    </>
  );
});
