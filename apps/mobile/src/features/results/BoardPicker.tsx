import type { ScoreCategory } from '@alliance/core/scores/tables';
import { SCORE_CATEGORIES_BY_STORM } from '@alliance/core/storms/results';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/choices.tsx';
import type { MatchProps } from '../storms/MatchRoute.tsx';

interface BoardPickerProps extends MatchProps {
  readonly value: ScoreCategory;
  readonly onChange: (category: ScoreCategory) => void;
}

/** Switches between the leaderboards of a Storm that has several. */
export function BoardPicker({ match, value, onChange }: BoardPickerProps): ReactElement | null {
  const categories = SCORE_CATEGORIES_BY_STORM[match.type];
  if (categories.length === 1) return null;
  const options = categories.map((category) => ({ value: category, label: t(`scores.categories.${category}`) }));
  return <SegmentedControl label={t('scores.board')} options={options} value={value} onChange={onChange} />;
}
