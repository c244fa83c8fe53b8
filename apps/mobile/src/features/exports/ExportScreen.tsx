import {
  EXPORT_TABLE_NAMES,
  ExportReplySchema,
  type ExportFile,
  type ExportRequest,
  type ExportTableName,
} from '@alliance/core/exports/exportTables';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { addWeeks } from '@alliance/core/time/calendar';
import { getGameWeek } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { IconButton } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';

const TILES: Record<ExportTableName, { icon: LucideIcon; color: ColorName }> = {
  members: { icon: Users, color: 'train' },
  power: { icon: Zap, color: 'accent' },
  donations: { icon: HandCoins, color: 'shield' },
  vs: { icon: Trophy, color: 'success' },
  scores: { icon: Swords, color: 'desert' },
};
const PERIODS = [
  { name: 'twelveWeeks', weekCount: 12 },
  { name: 'year', weekCount: 52 },
  { name: 'everything', weekCount: Infinity },
] as const;
const DELIMITERS = ['comma', 'semicolon'] as const;

function getRegionalDelimiter(): ExportRequest['delimiter'] {
  return new Intl.NumberFormat().format(0.5).includes(',') ? 'semicolon' : 'comma';
}

export const ExportScreen = observer(function ExportScreen(): ReactElement {
  const alliance = useAlliance();
  const { sharing, showToast } = useServices();
  const { showMenu } = useDialogs();
  const { errorMessage, runRequest } = useRequest();
  const [weekCount, setWeekCount] = useState<number>(Infinity);
  const [delimiter, setDelimiter] = useState(getRegionalDelimiter);

  function shareFile({ fileName, text }: ExportFile): Promise<void> {
    return sharing.shareFile({ name: fileName, mimeType: 'text/csv', contents: text });
  }

  /** The share sheet takes one file, so the menu comes back after each. */
  function showParts(files: readonly ExportFile[]): void {
    showMenu({
      title: t('exports.parts.title', { count: files.length }),
      message: t('exports.parts.message'),
      items: files.map((file, index) => ({
        label: t('exports.parts.label', { number: index + 1 }),
        detail: t('exports.parts.detail', { rowCount: formatAmount(file.rowCount) }),
        icon: Share,
        onPress: () =>
          runRequest(async () => {
            await shareFile(file);
            showParts(files);
          }),
      })),
    });
  }

  async function exportTable(table: ExportTableName): Promise<void> {
    const currentWeek = getGameWeek(alliance.clock.getCurrentTime(), alliance.profile.resetTime);
    const since = Number.isFinite(weekCount) ? `&since=${addWeeks(currentWeek, -weekCount)}` : '';
    const { files } = await alliance.api.request({
      method: 'GET',
      path: `/alliances/${alliance.id}/spreadsheets?table=${table}&delimiter=${delimiter}${since}`,
      reply: ExportReplySchema,
    });
    const [firstFile] = files;
    if (!firstFile) showToast({ kind: 'info', title: t('exports.nothing') });
    else if (files.length === 1) await shareFile(firstFile);
    else showParts(files);
  }

  return (
    <Screen header={<StackHeader title={t('exports.title')} subtitle={t('exports.subtitle')} />}>
      <ErrorBanner message={errorMessage} />
      <Section title={t('exports.tablesTitle')}>
        <RowGroup>
          {EXPORT_TABLE_NAMES.map((table) => (
            <ListRow
              key={table}
              title={t(`exports.tables.${table}.title`)}
              subtitle={t(`exports.tables.${table}.detail`)}
              leading={<IconTile {...TILES[table]} />}
              action={
                <IconButton
                  icon={Share}
                  label={t('exports.share', { table: t(`exports.tables.${table}.title`) })}
                  isDisabled={alliance.isOffline}
                  onPress={() => runRequest(() => exportTable(table))}
                />
              }
            />
          ))}
        </RowGroup>
        <Footnote>{alliance.isOffline ? t('common.needsConnection') : t('exports.note')}</Footnote>
      </Section>
      <Section title={t('exports.period')}>
        <SegmentedControl
          label={t('exports.period')}
          options={PERIODS.map((period) => ({ value: period.weekCount, label: t(`exports.periods.${period.name}`) }))}
          value={weekCount}
          onChange={setWeekCount}
        />
      </Section>
      <Section title={t('exports.delimiter')}>
        <SegmentedControl
          label={t('exports.delimiter')}
          options={DELIMITERS.map((value) => ({ value, label: t(`exports.delimiters.${value}`) }))}
          value={delimiter}
          onChange={setDelimiter}
        />
        <Footnote>{t('exports.delimiterHint')}</Footnote>
      </Section>
    </Screen>
  );
});
