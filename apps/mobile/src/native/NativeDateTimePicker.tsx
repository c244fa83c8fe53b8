import SystemPicker from '@expo/ui/community/datetime-picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { formatLocalDate, formatLocalTime } from '../i18n/formatTime.ts';
import type { DateTimePickerProps } from '../services.ts';
import { Button } from '../ui/Button.tsx';
import { colors } from '../ui/theme.ts';

/** iOS shows its compact picker in place. Android's picker is a dialog, which a button opens. */
export function NativeDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const pickerProps = {
    mode,
    value: new Date(value),
    accentColor: colors.accent,
    themeVariant: 'dark' as const,
    onValueChange(_event: unknown, date: Date): void {
      setIsDialogOpen(false);
      onChange(date.toISOString());
    },
  };
  if (Platform.OS === 'ios') {
    return (
      <View aria-label={label} style={{ width: mode === 'date' ? 132 : 96 }}>
        <SystemPicker {...pickerProps} display="compact" />
      </View>
    );
  }
  const valueText = mode === 'date' ? formatLocalDate(value) : formatLocalTime(value);
  return (
    <>
      <Button
        label={valueText}
        accessibilityLabel={`${label}, ${valueText}`}
        variant="secondary"
        isSmall
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <SystemPicker {...pickerProps} presentation="dialog" is24Hour onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
