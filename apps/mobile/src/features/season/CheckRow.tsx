import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services.ts';
import { Column, Row } from '../../ui/layout.tsx';
import type { ListRowProps } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  readonly isChecked: boolean;
  readonly isReadOnly: boolean;
  readonly onChange: (isChecked: boolean) => Promise<unknown>;
}

/** Unlike a `ListRow`, it shows a long title in full. */
export function CheckRow({ title, subtitle, trailing, isChecked, isReadOnly, onChange }: CheckRowProps): ReactElement {
  const { playHaptic } = useServices();
  const mark = isChecked ? (
    <SquareCheck size={26} color={colors.success} />
  ) : (
    <Square size={26} strokeWidth={1.4} color={colors.textMuted} />
  );
  const row = (
    <Row gap={spacing.card} style={styles.row}>
      {mark}
      <Column gap={2} fills>
        <Text variant="bodyStrong" color={isChecked ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );

  function toggleCheck(): void {
    playHaptic('selection');
    void onChange(!isChecked);
  }

  // A disabled `Touchable` would dim the text that members are here to read.
  return isReadOnly ? (
    <View accessible role="checkbox" aria-checked={isChecked} aria-disabled>
      {row}
    </View>
  ) : (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={toggleCheck}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingHorizontal: spacing.screen, paddingVertical: 10 } });
