import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface TallyRowProps {
  readonly name: string;
  readonly voteCount: number;
  /** The length of the bar, from 0 to 1. */
  readonly fraction: number;
  readonly isLeading: boolean;
  readonly isOwnVote: boolean;
  /** Omit it when the member cannot vote. */
  readonly onVote?: () => void;
}

export function TallyRow({ name, voteCount, fraction, isLeading, isOwnVote, onVote }: TallyRowProps): ReactElement {
  const rowProps = {
    role: 'radio',
    'aria-label': t('train.vote.candidate', { name, count: voteCount }),
    'aria-checked': isOwnVote,
    style: styles.row,
  } as const;
  const content = (
    <>
      <Avatar name={name} />
      <Column gap={spacing.tiny} fills>
        <Row justify="space-between">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="number">{voteCount}</Text>
        </Row>
        <ProgressBar fraction={fraction} color={isLeading ? 'train' : 'textMuted'} />
      </Column>
      <View style={[styles.mark, onVote && styles.openMark, isOwnVote && styles.checkedMark]}>
        {isOwnVote && <Check size={16} strokeWidth={3} color={colors.background} />}
      </View>
    </>
  );
  return onVote ? (
    <Touchable {...rowProps} onPress={onVote}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible aria-disabled>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
  },
  name: { flexShrink: 1 },
  mark: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  openMark: { borderWidth: 1, borderColor: colors.textMuted },
  checkedMark: { backgroundColor: colors.train },
});
