import { t } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from './theme.ts';
import { Touchable } from './Touchable.tsx';

export type InputHandle = ComponentRef<typeof TextInput>;

interface InputProps extends TextInputProps {
  readonly ref?: Ref<InputHandle>;
  readonly hasError?: boolean;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly boxStyle?: StyleProp<ViewStyle>;
}

/** A text box without a visible label. It needs an `aria-label`. */
export function Input({
  hasError,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap={0} style={[styles.box, boxStyle, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        style={[styles.input, props.multiline && styles.multilineInput, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Row>
  );
}

interface FieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

/** A label above any control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { readonly children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="textSecondary" style={styles.caption}>
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          style={styles.caption}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}

interface SearchFieldProps {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const clearButton = (
    <Touchable aria-label={t('common.clearSearch')} onPress={() => onChange('')} style={styles.clearButton}>
      <X size={18} color={colors.textSecondary} />
    </Touchable>
  );
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Search size={18} color={colors.textMuted} style={styles.searchIcon} />}
      trailing={value !== '' && clearButton}
      boxStyle={styles.searchBox}
      style={styles.searchInput}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.field, backgroundColor: colors.surface },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 120, paddingVertical: spacing.card, lineHeight: 22, textAlignVertical: 'top' },
  caption: { paddingHorizontal: spacing.tiny },
  searchBox: { borderColor: colors.surface },
  searchInput: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
  searchIcon: { marginLeft: 14 },
  clearButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
