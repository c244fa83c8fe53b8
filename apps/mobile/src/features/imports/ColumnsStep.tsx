import { isValueField } from '@alliance/core/imports/layout';
import { getColumnLetters } from '@alliance/core/imports/sheet';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ColumnSheet } from './ColumnSheet.tsx';
import { describeQualifiers, formatSamples, getColumnTitle } from './columnText.ts';
import type { ImportDraft } from './ImportDraft.ts';
import { ReferenceTile } from './ReferenceTile.tsx';
import { SheetOptions } from './SheetOptions.tsx';

interface ColumnsStepProps {
  readonly draft: ImportDraft;
  readonly onNext: () => void;
}

export const ColumnsStep = observer(function ColumnsStep({ draft, onNext }: ColumnsStepProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { sheet, layout } = draft.choices;
  const { missingChoice } = draft;
  const columnIndexes = layout.columns
    .map((_column, columnIndex) => columnIndex)
    .filter((columnIndex) => sheet.rows.some((row) => (row[columnIndex] ?? '') !== ''));
  return (
    <>
      <SectionedList
        sections={[
          {
            key: 'columns',
            title: t('imports.columns.title'),
            trailing: t('imports.columns.hint'),
            items: columnIndexes,
          },
        ]}
        getKey={String}
        renderItem={(columnIndex) => (
          <ColumnRow draft={draft} columnIndex={columnIndex} onPress={() => setEditedIndex(columnIndex)} />
        )}
        header={<SheetOptions draft={draft} />}
      />
      <Footer>
        <Button
          label={missingChoice ? t(`imports.columns.missing.${missingChoice}`) : t('imports.columns.next')}
          isDisabled={missingChoice !== null}
          onPress={onNext}
        />
      </Footer>
      {editedIndex !== null && (
        <ColumnSheet draft={draft} columnIndex={editedIndex} onClose={() => setEditedIndex(null)} />
      )}
    </>
  );
});

interface ColumnRowProps {
  readonly draft: ImportDraft;
  readonly columnIndex: number;
  readonly onPress: () => void;
}

const ColumnRow = observer(function ColumnRow({ draft, columnIndex, onPress }: ColumnRowProps): ReactElement | null {
  const { sheet, layout } = draft.choices;
  const column = layout.columns[columnIndex];
  if (!column) return null;
  const { field } = column;
  const color = isValueField(field) ? 'accent' : 'shield';
  const qualifiers = describeQualifiers(column, layout, draft.intent.today);
  return (
    <ListRow
      title={getColumnTitle(sheet, layout, columnIndex)}
      titleColor={field ? undefined : 'textSecondary'}
      subtitle={formatSamples(sheet, layout, columnIndex)}
      leading={<ReferenceTile reference={getColumnLetters(columnIndex)} color={field ? color : 'textSecondary'} />}
      trailing={
        <Column gap={spacing.tiny} align="flex-end">
          {field ? (
            <Chip label={t(`imports.fields.${field}`)} color={color} />
          ) : (
            <Chip label={t('imports.columns.ignored')} isDashed />
          )}
          {qualifiers !== '' && (
            <Text variant="caption" color="textSecondary">
              {qualifiers}
            </Text>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
});
