import type { ExerciseDetails, ExerciseFormValues } from '@alliance/core/exercises/exerciseForm';
import { TIER_SCALES, type ExerciseKind, type TierScale } from '@alliance/core/game/exercises';
import { t } from 'i18next';
import range from 'lodash/range.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getValidationMessage } from '../../i18n/messages.ts';
import { IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { Field, Input } from '../../ui/TextField.tsx';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface TierControlProps {
  readonly scale: TierScale;
  /** Empty until a tier is chosen. */
  readonly value: string;
  readonly onChange: (value: string) => void;
}

function TierGrid({ scale, value, onChange }: TierControlProps): ReactElement {
  const tiers = range(scale.step, scale.max + 1, scale.step).map(String);
  return (
    <Row role="radiogroup" aria-label={t('exercises.tier')} gap={spacing.tiny} wraps>
      {tiers.map((tier) => (
        <Touchable
          key={tier}
          role="radio"
          aria-label={t('exercises.tierValue', { tier })}
          aria-checked={tier === value}
          onPress={() => onChange(tier)}
          style={[styles.cell, tier === value && styles.selectedCell]}
        >
          <Text variant="number" color={tier === value ? 'textOnAccent' : 'textPrimary'}>
            {tier}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function TierStepper({ scale: { step, max }, value, onChange }: TierControlProps): ReactElement {
  const tier = Number(value);
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('exercises.lowerTier')}
        isDisabled={tier <= step}
        onPress={() => onChange(String(tier - step))}
      />
      <Text variant="title" aria-live="polite">
        {value || t('exercises.noValue')}
      </Text>
      <IconButton
        icon={Plus}
        label={t('exercises.higherTier')}
        isDisabled={tier >= max}
        onPress={() => onChange(String(tier + step))}
      />
    </Card>
  );
}

function TierInput({ value, onChange }: TierControlProps): ReactElement {
  return <Input aria-label={t('exercises.tier')} inputMode="numeric" value={value} onChangeText={onChange} />;
}

/** Twelve tiers fit a grid, steps of ten suit a stepper, and a scale without a known end is typed. */
const TIER_CONTROLS: Record<ExerciseKind, ComponentType<TierControlProps>> = {
  marshal: TierGrid,
  sandworm: TierStepper,
  plague: TierInput,
};

interface TierFieldProps {
  readonly kind: ExerciseKind;
  readonly control: Control<ExerciseFormValues, unknown, ExerciseDetails>;
}

export function TierField({ kind, control }: TierFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'tier' });
  const TierControl = TIER_CONTROLS[kind];
  return (
    <Field
      label={t('exercises.tier')}
      hint={t(`exercises.tierHints.${kind}`)}
      error={fieldState.error && getValidationMessage(fieldState.error.message ?? '')}
    >
      <TierControl scale={TIER_SCALES[kind]} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexBasis: '14.5%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.accent },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.small },
});
