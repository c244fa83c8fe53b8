import { getCategory, type ActivityCategory } from '@alliance/core/activity/actions';
import type { ActivityEntry } from '@alliance/core/activity/tables';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Settings from 'lucide-react-native/icons/settings';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatLocalTime } from '../../i18n/formatTime.ts';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, type ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { getSentence, listDetails } from './describeEntry.ts';

const STYLES_BY_CATEGORY: Record<ActivityCategory, { icon: LucideIcon; color: ColorName }> = {
  ranks: { icon: ChevronsUpDown, color: 'accent' },
  members: { icon: Users, color: 'shield' },
  rosters: { icon: Swords, color: 'desert' },
  results: { icon: Trophy, color: 'success' },
  settings: { icon: Settings, color: 'canyon' },
};

/** Not a `ListRow`, which cuts a title after two lines: a sentence with three long names needs more. */
export const EntryRow = observer(function EntryRow({ entry }: { readonly entry: ActivityEntry }): ReactElement {
  const { view } = useAlliance();
  return (
    <Row gap={spacing.card} align="flex-start" style={styles.row}>
      <IconTile {...STYLES_BY_CATEGORY[getCategory(entry.action)]} />
      <Column gap={2} fills>
        <Text variant="bodyStrong">{getSentence(view, entry)}</Text>
        {listDetails(view, entry).map((line) => (
          <Text key={line} variant="caption" color="textSecondary">
            {line}
          </Text>
        ))}
        {entry.source !== 'manual' && (
          <Row style={styles.source}>
            <Chip label={t(`activity.sources.${entry.source}`)} />
          </Row>
        )}
      </Column>
      <Text variant="caption" color="textMuted">
        {formatLocalTime(entry.occurredAt)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingVertical: spacing.card },
  source: { paddingTop: spacing.tiny },
});
