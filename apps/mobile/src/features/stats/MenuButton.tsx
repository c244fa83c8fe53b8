import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';

interface MenuButtonProps<TValue> {
  readonly label: string;
  readonly values: readonly TValue[];
  readonly value: TValue;
  readonly getLabel: (value: TValue) => string;
  readonly getIcon: (value: TValue) => LucideIcon;
  readonly onChange: (value: TValue) => void;
}

/** A pill that shows the chosen value and opens a menu of the others. */
export function MenuButton<TValue>({
  label,
  values,
  value,
  getLabel,
  getIcon,
  onChange,
}: MenuButtonProps<TValue>): ReactElement {
  const { showMenu } = useDialogs();
  const items = values.map((option) => ({
    label: getLabel(option),
    icon: option === value ? Check : getIcon(option),
    onPress: () => onChange(option),
  }));
  return (
    <Button
      isSmall
      variant="secondary"
      icon={ChevronDown}
      label={getLabel(value)}
      accessibilityLabel={t('stats.chooseOption', { label, value: getLabel(value) })}
      onPress={() => showMenu({ title: label, items })}
    />
  );
}
