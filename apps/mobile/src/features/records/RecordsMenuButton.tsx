import { listEntryRows, type EntryOrder } from '@alliance/core/contributions/entryRows';
import { isWeeklyMetric } from '@alliance/core/contributions/metrics';
import { getMinimum } from '@alliance/core/contributions/minimums';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { RANKING_KINDS_BY_METRIC } from '@alliance/core/scans/target';
import { getWeekStart } from '@alliance/core/time/calendar';
import { router } from 'expo-router';
import { t } from 'i18next';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../../i18n/formatTime.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useDialogs, type MenuItem } from '../../ui/dialogs.tsx';
import { openScan } from '../scans/scanKinds.ts';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import { DateSheet } from './DateSheet.tsx';
import type { PeriodProps } from './PeriodTabs.tsx';
import { formatWeekRange } from '../stats/formatStats.ts';

interface RecordsMenuButtonProps extends PeriodProps {
  readonly order: EntryOrder;
  readonly onOrderChange: (order: EntryOrder) => void;
}

export function RecordsMenuButton({ order, onOrderChange, ...periodProps }: RecordsMenuButtonProps): ReactElement {
  const { metric, date } = periodProps.period;
  const alliance = useAlliance();
  const { showMenu } = useDialogs();
  const copyText = useCopyText();
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  function createCopyItem(): MenuItem {
    const shortRows = listEntryRows(alliance.view, periodProps.period).filter(({ shortfall }) => shortfall > 0);
    const text = t('records.shortList', {
      metric: t(`records.metrics.${metric}`),
      period: isWeeklyMetric(metric) ? formatWeekRange(date) : formatDate(date),
      minimum: formatCompactAmount(getMinimum(alliance.view, metric, getWeekStart(date)) ?? 0),
      names: shortRows.map(({ member }) => member.name).join(', '),
    });
    return {
      label: t('records.menu.copyShort'),
      detail: shortRows.length > 0 ? t('records.menu.copyShortDetail') : t('records.menu.nobodyShort'),
      icon: Copy,
      isDisabled: shortRows.length === 0,
      onPress: () => copyText(text),
    };
  }

  function openMenu(): void {
    const { isOfficer } = alliance;
    showMenu({
      title: t(`records.metrics.${metric}`),
      items: [
        order === 'name'
          ? { label: t('records.menu.sortByValue'), icon: ArrowDownWideNarrow, onPress: () => onOrderChange('value') }
          : { label: t('records.menu.sortByName'), icon: ArrowDownAZ, onPress: () => onOrderChange('name') },
        { label: t('records.menu.otherDate'), icon: Calendar, onPress: () => setIsChoosingDate(true) },
        isOfficer && createCopyItem(),
        isOfficer && {
          label: t('scans.link'),
          icon: ScanText,
          onPress: () => openScan({ kind: RANKING_KINDS_BY_METRIC[metric], metric, date }),
        },
        isOfficer && {
          label: t('records.menu.import'),
          icon: ClipboardPaste,
          onPress: () => router.push({ pathname: '/import', params: { subject: metric, date } }),
        },
        isOfficer && { label: t('records.menu.export'), icon: Share, onPress: () => router.push('/export') },
      ],
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
      {isChoosingDate && <DateSheet {...periodProps} onClose={() => setIsChoosingDate(false)} />}
    </>
  );
}
