import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface FormIntroProps {
  readonly icon?: LucideIcon;
  readonly title: string;
  readonly message: string;
}

/** The large heading of a step in signing up or joining. */
export function FormIntro({ icon, title, message }: FormIntroProps): ReactElement {
  return (
    <Column gap={spacing.tiny} style={styles.intro}>
      {icon && (
        <Column style={styles.icon}>
          <IconTile icon={icon} size={52} />
        </Column>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.tiny, paddingBottom: spacing.small },
  icon: { paddingBottom: spacing.small },
});
