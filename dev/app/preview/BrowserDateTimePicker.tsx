import { formatLocalTime, getLocalDate } from '@alliance/mobile/i18n/formatTime';
import type { DateTimePickerProps } from '@alliance/mobile/services';
import { colors, fonts, radii } from '@alliance/mobile/ui/theme';
import type { CSSProperties, ReactElement } from 'react';

const INPUT_STYLE: CSSProperties = {
  height: 36,
  padding: '0 10px',
  border: 'none',
  borderRadius: radii.tile,
  background: colors.surfaceRaised,
  color: colors.textPrimary,
  font: `13px ${fonts.strong}`,
};

export function BrowserDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactElement {
  const parts = { date: getLocalDate(value), time: formatLocalTime(value) };
  function changePart(text: string): void {
    const editedParts = { ...parts, [mode]: text };
    if (text !== '') onChange(new Date(`${editedParts.date}T${editedParts.time}`).toISOString());
  }
  return (
    <input
      aria-label={label}
      type={mode}
      value={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
