import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { colors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> {
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, isDisabled, ...rowProps }: RadioRowProps): ReactElement {
  const mark = isSelected ? (
    <CircleCheck size={28} color={colors.surface} fill={colors.accent} />
  ) : (
    <Circle size={28} strokeWidth={1} color={colors.textMuted} />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={onSelect}>
      <ListRow {...rowProps} trailing={mark} />
    </Touchable>
  );
}
