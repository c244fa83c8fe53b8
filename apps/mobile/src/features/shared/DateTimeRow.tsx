import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';

interface DateTimeRowProps {
  readonly label: string;
  readonly detail?: string;
  readonly modes?: readonly ('date' | 'time')[];
  readonly value: Timestamp;
  readonly onChange: (value: Timestamp) => void;
}

/** The system's date and time pickers, in the device's time zone. */
export function DateTimeRow({
  label,
  detail,
  modes = ['date', 'time'],
  value,
  onChange,
}: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Column gap={2}>
          <Text variant="bodyStrong">{label}</Text>
          {detail ? (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        <Row wraps style={styles.pickers}>
          {modes.map((mode) => (
            <DateTimePicker
              key={mode}
              label={t(`time.${mode}Of`, { label })}
              mode={mode}
              value={value}
              onChange={onChange}
            />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ pickers: { flexShrink: 1 } });
