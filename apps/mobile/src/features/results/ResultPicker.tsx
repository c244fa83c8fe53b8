import { MatchResultSchema, type MatchResult } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const LOOKS = { win: { Icon: Trophy, color: 'success' }, loss: { Icon: Flag, color: 'danger' } } as const;

interface ResultPickerProps {
  readonly value: string;
  readonly onChange: (result: MatchResult) => void;
}

export function ResultPicker({ value, onChange }: ResultPickerProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={t('results.label')} gap={spacing.card}>
      {MatchResultSchema.options.map((result) => {
        const { Icon, color } = LOOKS[result];
        const isSelected = result === value;
        const textColor = isSelected ? color : 'textSecondary';
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={[styles.option, isSelected && { borderColor: colors[color], backgroundColor: getTint(color) }]}
          >
            <Icon size={20} color={colors[textColor]} />
            <Text variant="heading" color={textColor}>
              {t(`storms.results.${result}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: 64,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
