import { COVERAGE_GROUPS, getCoverage, type CoverageEntry, type CoverageGroup } from '@alliance/core/shields/coverage';
import { isShieldRunning } from '@alliance/core/shields/shield';
import { shields } from '@alliance/core/shields/tables';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { router } from 'expo-router';
import { t } from 'i18next';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDay } from '../../i18n/formatTime.ts';
import { Chip } from '../../ui/Chip.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Figures } from '../../ui/Figures.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Countdown } from '../shared/Countdown.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { COVERAGE_COLORS } from './coverageColors.ts';
import { formatMoment } from './formatMoment.ts';
import { useShieldActions } from './useShieldActions.ts';

interface CoverageItem extends CoverageEntry {
  readonly group: CoverageGroup;
}

export const CoverageTab = observer(function CoverageTab(): ReactElement {
  const { view, clock, isOfficer } = useAlliance();
  const coverage = getCoverage(view, clock.observeMinute());
  const sections = COVERAGE_GROUPS.map((group) => ({
    key: group,
    title: t(`shields.states.${group}`),
    trailing: coverage[group].length,
    items: coverage[group].map((entry): CoverageItem => ({ ...entry, group })),
  }));
  const figures = sections.map(({ key, title, items }) => ({
    label: title,
    value: items.length,
    color: COVERAGE_COLORS[key],
  }));
  return (
    <SectionedList
      sections={sections}
      getKey={(item) => item.member.id}
      renderItem={(item) => <CoverageRow item={item} />}
      header={
        <>
          <Figures figures={figures} />
          <Footnote>{isOfficer ? t('shields.coverage.officerHint') : t('shields.coverage.hint')}</Footnote>
        </>
      }
    />
  );
});

function getSubtitle({ status, group }: CoverageItem, currentTime: Timestamp): string | undefined {
  if (!status) return undefined;
  if (group === 'noRecord') return t('shields.lastShield', { day: formatLocalDay(status.endsAt, currentTime) });
  const time = formatMoment(status.endsAt, currentTime);
  return group === 'expired' ? t('shields.dropped', { time }) : t('shields.drops', { time });
}

const CoverageRow = observer(function CoverageRow({ item }: { readonly item: CoverageItem }): ReactElement {
  const { member, status, group } = item;
  const { view, clock, isOfficer } = useAlliance();
  const { showMenu } = useDialogs();
  const { confirmEnd } = useShieldActions(member.id);
  const isRunning = isShieldRunning(status);
  const color = COVERAGE_COLORS[group];

  function editShield(): void {
    const openForm = (): void => router.push(`/shields/log?memberId=${member.id}`);
    if (!isRunning) {
      openForm();
      return;
    }
    showMenu({
      title: member.name,
      items: [
        { label: t('shields.log.replaceTitle'), icon: ShieldPlus, onPress: openForm },
        { label: t('shields.end.action'), icon: ShieldOff, isDestructive: true, onPress: confirmEnd },
      ],
    });
  }

  return (
    <MemberRow
      member={member}
      subtitle={getSubtitle(item, clock.getCurrentTime())}
      onPress={isOfficer ? editShield : undefined}
      trailing={
        <PendingChip isPending={view.isPending(shields, { memberId: member.id })}>
          {status && isRunning ? (
            <Countdown until={status.endsAt} variant="number" color={color} />
          ) : (
            <Chip label={t(`shields.states.${group}`)} color={color} isDashed={group === 'noRecord'} />
          )}
        </PendingChip>
      }
    />
  );
});
