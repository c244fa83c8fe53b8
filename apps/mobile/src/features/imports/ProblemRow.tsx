import { findColumnIndex } from '@alliance/core/imports/layout';
import type { CellProblem } from '@alliance/core/imports/problems';
import { getCellReference, getCellText } from '@alliance/core/imports/sheet';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { shortenCellText } from './columnText.ts';
import type { ImportDraft } from './ImportDraft.ts';
import { ReferenceTile } from './ReferenceTile.tsx';

interface ProblemProps {
  readonly draft: ImportDraft;
  readonly problem: CellProblem;
}

function describeProblem({ draft, problem }: ProblemProps): { rowTitle: string; cellText: string; message: string } {
  const { sheet, layout } = draft.choices;
  const cells = sheet.rows[problem.rowIndex] ?? [];
  const name = shortenCellText(getCellText(cells[findColumnIndex(layout, 'name')]));
  const row = problem.rowIndex + 1;
  return {
    rowTitle: name ? t('imports.preview.problemTitle', { row, name }) : t('imports.preview.problemRow', { row }),
    cellText: getCellText(cells[problem.columnIndex]),
    message: t(`imports.problems.${problem.code}`),
  };
}

export function ProblemRow({ onPress, ...props }: ProblemProps & { readonly onPress: () => void }): ReactElement {
  const { rowTitle, cellText, message } = describeProblem(props);
  return (
    <ListRow
      title={rowTitle}
      subtitle={cellText ? t('imports.preview.problemText', { text: shortenCellText(cellText), message }) : message}
      leading={<ReferenceTile reference={getCellReference(props.problem)} color="danger" />}
      onPress={onPress}
    />
  );
}

/** Corrects a cell for this import. The file is not changed. */
export function CellSheet({ onClose, ...props }: ProblemProps & { readonly onClose: () => void }): ReactElement {
  const { rowTitle, cellText, message } = describeProblem(props);
  const [text, setText] = useState(cellText);

  function applyText(newText: string): void {
    props.draft.replaceCells([props.problem], newText);
    onClose();
  }

  return (
    <PageSheet
      title={t('imports.cell.title', { reference: getCellReference(props.problem) })}
      subtitle={rowTitle}
      onClose={onClose}
    >
      <ScrollArea>
        <TextField
          label={t('imports.cell.label')}
          error={text === cellText ? message : undefined}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => applyText(text)}
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="done"
        />
      </ScrollArea>
      <Footer>
        <Row>
          <Button label={t('imports.cell.clear')} variant="secondary" onPress={() => applyText('')} />
          <Button label={t('imports.cell.apply')} fills onPress={() => applyText(text)} />
        </Row>
      </Footer>
    </PageSheet>
  );
}
