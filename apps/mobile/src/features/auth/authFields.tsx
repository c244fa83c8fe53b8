import { t } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { TextFieldProps } from '../../ui/TextField.tsx';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { FormTextField, type FormFieldProps } from '../shared/FormTextField.tsx';

export function EmailField<TValues extends FieldValues, TOutput>(
  props: FormFieldProps<TValues, TOutput> & Omit<TextFieldProps, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<TValues extends FieldValues, TOutput>(
  props: FormFieldProps<TValues, TOutput> & TextFieldProps,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const Icon = isVisible ? EyeOff : Eye;
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <Touchable
          aria-label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon size={20} color={colors.textSecondary} />
        </Touchable>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: spacing.tiny,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
