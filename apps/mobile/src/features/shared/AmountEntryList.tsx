import { parseAmount } from '@alliance/core/numbers/parseAmount';
import { t } from 'i18next';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, type TextInputProps } from 'react-native';
import { RowGroup } from '../../ui/Card.tsx';
import { Input, type InputHandle } from '../../ui/TextField.tsx';
import { fonts, MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { MemberRow } from './MemberRow.tsx';

/** The number pads lack K, M and G and, on iOS, a return key. These keyboards show digits and have both. */
export const AMOUNT_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;

export interface AmountEntry {
  readonly cellKey: string;
  readonly name: string;
  readonly subtitle?: string;
  /** Colours the subtitle, for example when the value is below a minimum. */
  readonly hasWarning?: boolean;
  readonly text: string;
}

interface AmountEntryListProps {
  readonly entries: readonly AmountEntry[];
  readonly onChange: (cellKey: string, text: string) => void;
}

/**
 * One amount per member, for use in a `ScrollArea`. Return moves to the next member.
 * It is not virtualized, because a recycled row would carry the keyboard focus to another member.
 */
export function AmountEntryList({ entries, onChange }: AmountEntryListProps): ReactElement {
  const [inputsByCellKey] = useState(() => new Map<string, InputHandle | null>());
  // Stable callbacks let a keystroke re-render one row instead of a hundred.
  const latestProps = useRef({ entries, onChange });
  useEffect(() => {
    latestProps.current = { entries, onChange };
  });
  const handleChange = useCallback((cellKey: string, text: string) => latestProps.current.onChange(cellKey, text), []);
  const focusNext = useCallback(
    (cellKey: string) => {
      const cellKeys = latestProps.current.entries.map((entry) => entry.cellKey);
      const nextCellKey = cellKeys[cellKeys.indexOf(cellKey) + 1];
      if (nextCellKey) inputsByCellKey.get(nextCellKey)?.focus();
      else Keyboard.dismiss();
    },
    [inputsByCellKey],
  );
  return (
    <RowGroup>
      {entries.map((entry) => (
        <AmountRow
          key={entry.cellKey}
          {...entry}
          inputsByCellKey={inputsByCellKey}
          onChange={handleChange}
          onSubmit={focusNext}
        />
      ))}
    </RowGroup>
  );
}

interface AmountRowProps extends AmountEntry, Pick<AmountEntryListProps, 'onChange'> {
  readonly inputsByCellKey: Map<string, InputHandle | null>;
  readonly onSubmit: (cellKey: string) => void;
}

const AmountRow = memo(function AmountRow(props: AmountRowProps): ReactElement {
  const { cellKey, name, subtitle, hasWarning, text, inputsByCellKey, onChange, onSubmit } = props;
  const [isFocused, setIsFocused] = useState(false);
  const result = parseAmount(text);
  // "23.3" is only unfinished while it is being typed.
  const error = result.isValid || isFocused ? undefined : t(`validation.${result.error}`);
  return (
    <MemberRow
      member={{ name }}
      subtitle={error ?? subtitle}
      subtitleColor={error || hasWarning ? 'danger' : undefined}
      hasWideAction
      action={
        <Input
          {...AMOUNT_INPUT_PROPS}
          ref={(input) => void inputsByCellKey.set(cellKey, input)}
          aria-label={name}
          placeholder={t('common.noRecord')}
          value={text}
          hasError={error !== undefined}
          onChangeText={(editedText) => onChange(cellKey, editedText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => onSubmit(cellKey)}
          returnKeyType="next"
          submitBehavior="submit"
          // Selecting lags behind the focus, so in an empty cell it would swallow the first typed digits.
          selectTextOnFocus={!isFocused && text !== ''}
          boxStyle={styles.box}
          style={styles.input}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  box: { width: 136 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    fontFamily: fonts.number,
    fontSize: 19,
    textAlign: 'right',
  },
});
