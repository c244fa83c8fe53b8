import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { getTint, radii, spacing, type ColorName } from '../../ui/theme.ts';

/** A column's letters or a cell's reference, as the spreadsheet shows them. */
export function ReferenceTile({
  reference,
  color,
}: {
  readonly reference: string;
  readonly color: ColorName;
}): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <Text variant="number" color={color} maxFontSizeMultiplier={1.2}>
        {reference}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
