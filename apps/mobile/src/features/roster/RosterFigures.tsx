import { MAX_STARTER_COUNT, MAX_SUBSTITUTE_COUNT } from '@alliance/core/game/storms';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { sumPower } from '@alliance/core/storms/rosterGroups';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Figures } from '../../ui/Figures.tsx';
import type { RosterEditor } from './RosterEditor.ts';

export const RosterFigures = observer(function RosterFigures({
  editor,
}: {
  readonly editor: RosterEditor;
}): ReactElement {
  const { starters, substitutes } = editor.groups;
  return (
    <Figures
      figures={[
        { value: `${starters.length}/${MAX_STARTER_COUNT}`, label: t('roster.figures.starters') },
        { value: `${substitutes.length}/${MAX_SUBSTITUTE_COUNT}`, label: t('roster.figures.substitutes') },
        { value: formatCompactAmount(sumPower(starters, editor.basis)), label: t(`storms.bases.${editor.basis}`) },
      ]}
    />
  );
});
