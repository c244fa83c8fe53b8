import {
  isValueField,
  listSeriesIndexes,
  ROW_FIELDS,
  UNITS,
  updateColumn,
  VALUE_FIELDS,
  type Column,
  type ImportField,
} from '@alliance/core/imports/layout';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { ChoiceChips, SegmentedControl } from '../../ui/choices.tsx';
import { Row } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { DateRow } from '../shared/DateRow.tsx';
import { formatSamples, getColumnDate, getColumnTitle } from './columnText.ts';
import type { ImportDraft } from './ImportDraft.ts';

const FIELD_GROUPS = [
  { name: 'aboutPlayer', fields: ROW_FIELDS },
  { name: 'amounts', fields: VALUE_FIELDS },
] as const;

interface ColumnSheetProps {
  readonly draft: ImportDraft;
  readonly columnIndex: number;
  readonly onClose: () => void;
}

/** Corrects what a column holds, its unit and its date. */
export const ColumnSheet = observer(function ColumnSheet({
  draft,
  columnIndex,
  onClose,
}: ColumnSheetProps): ReactElement | null {
  const { sheet, layout, defaultDate } = draft.choices;
  const { today } = draft.intent;
  const [seriesIndexes] = useState(() => listSeriesIndexes(layout, columnIndex));
  const [changesSeries, setChangesSeries] = useState(true);
  const column = layout.columns[columnIndex];
  if (!column) return null;

  function changeColumns(changes: Partial<Column>, indexes = changesSeries ? seriesIndexes : [columnIndex]): void {
    draft.update({ layout: indexes.reduce((result, index) => updateColumn(result, index, changes), layout) });
  }

  function changeField(field: ImportField): void {
    changeColumns({ field }, isValueField(field) ? undefined : [columnIndex]);
  }

  function ignoreColumn(): void {
    changeColumns({ field: null });
    onClose();
  }

  return (
    <PageSheet
      title={getColumnTitle(sheet, layout, columnIndex)}
      subtitle={formatSamples(sheet, layout, columnIndex)}
      onClose={onClose}
    >
      <ScrollArea>
        {seriesIndexes.length > 1 && (
          <RowGroup>
            <SwitchRow
              title={t('imports.columns.series', { count: seriesIndexes.length })}
              value={changesSeries}
              onChange={setChangesSeries}
            />
          </RowGroup>
        )}
        {FIELD_GROUPS.map(({ name, fields }) => (
          <Section key={name} title={t(`imports.columns.${name}`)}>
            <ChoiceChips<ImportField>
              label={t(`imports.columns.${name}`)}
              options={fields.map((field) => ({ value: field, label: t(`imports.fields.${field}`) }))}
              value={column.field}
              onChange={changeField}
            />
          </Section>
        ))}
        {isValueField(column.field) && (
          <>
            <Section title={t('imports.columns.unit')}>
              <SegmentedControl
                label={t('imports.columns.unit')}
                options={UNITS.map((unit) => ({ value: unit, label: unit || t('imports.columns.noUnit') }))}
                value={column.unit}
                onChange={(unit) => changeColumns({ unit })}
              />
              <Footnote>{t('imports.columns.unitHint')}</Footnote>
            </Section>
            <RowGroup>
              <SwitchRow
                title={t('imports.columns.ownDate')}
                value={column.dateText !== null}
                onChange={(hasDate) => changeColumns({ dateText: hasDate ? defaultDate : null }, [columnIndex])}
              />
            </RowGroup>
            {column.dateText !== null && (
              <DateRow
                label={t('imports.columns.columnDate')}
                date={getColumnDate(column, layout, today) ?? defaultDate}
                maxDate={today}
                onChange={(dateText) => changeColumns({ dateText, weekdayIndex: null }, [columnIndex])}
              />
            )}
          </>
        )}
      </ScrollArea>
      <Footer>
        <Row>
          <Button label={t('imports.columns.ignore')} variant="secondary" onPress={ignoreColumn} />
          <Button label={t('imports.columns.done')} fills onPress={onClose} />
        </Row>
      </Footer>
    </PageSheet>
  );
});
