import type { ScanKind } from '@alliance/core/scans/reading';
import { PeriodKindSchema } from '@alliance/core/scans/target';
import { t } from 'i18next';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getTargetTitle, openScan, SCAN_KIND_STYLES } from './scanKinds.ts';
import {
  EVENT_ENTRY_KINDS,
  getCurrentTarget,
  listEventOptions,
  listUnsavedScans,
  type EventEntryKind,
} from './scanTargets.ts';
import { useAllowance } from './useAllowance.ts';

export const ScanStartScreen = observer(function ScanStartScreen(): ReactElement {
  const alliance = useAlliance();
  const [eventKind, setEventKind] = useState<EventEntryKind | null>(null);
  const unsavedScans = listUnsavedScans(alliance);
  return (
    <Screen header={<StackHeader title={t('scans.title')} />}>
      <AllowanceCard />
      {unsavedScans.length > 0 && (
        <Section title={t('scans.start.unfinished')}>
          <RowGroup>
            {unsavedScans.map(({ target, imageCount }) => (
              <KindRow
                key={JSON.stringify(target)}
                kind={target.kind}
                subtitle={[
                  ...('eventId' in target ? [getTargetTitle(alliance.view, target)] : []),
                  t('scans.start.screenshots', { count: imageCount }),
                ].join(' · ')}
                subtitleColor="accent"
                onPress={() => openScan(target)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('scans.start.events')}>
        <RowGroup>
          {EVENT_ENTRY_KINDS.map((kind) => (
            <KindRow
              key={kind}
              kind={kind}
              title={kind === 'resultsMail' ? t('scans.start.results') : undefined}
              subtitle={t(`scans.start.details.${kind}`)}
              onPress={() => setEventKind(kind)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('scans.start.records')}>
        <RowGroup>
          {PeriodKindSchema.options.map((kind) => (
            <KindRow
              key={kind}
              kind={kind}
              subtitle={t(`scans.start.details.${kind}`)}
              onPress={() => openScan(getCurrentTarget(alliance, kind))}
            />
          ))}
        </RowGroup>
      </Section>
      {eventKind && <EventSheet kind={eventKind} onClose={() => setEventKind(null)} />}
    </Screen>
  );
});

function KindRow({ kind, title, ...rowProps }: Partial<ListRowProps> & { readonly kind: ScanKind }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={title ?? t(`scans.kinds.${kind}`)}
      leading={<IconTile {...SCAN_KIND_STYLES[kind]} />}
    />
  );
}

const AllowanceCard = observer(function AllowanceCard(): ReactElement {
  const allowance = useAllowance();
  const { isOffline } = useAlliance();
  const remainingCount = allowance && Math.max(0, allowance.limit - allowance.usedCount);
  return (
    <HeroCard color="shield">
      <Column gap={0}>
        <Text variant="label" color="shield">
          {t('scans.start.remaining')}
        </Text>
        <Text variant="title">{allowance ? `${remainingCount} / ${allowance.limit}` : '–'}</Text>
      </Column>
      <ProgressBar fraction={allowance ? 1 - allowance.usedCount / allowance.limit : 0} color="shield" />
      <Text variant="caption" color="textSecondary">
        {t(isOffline ? 'scans.offline' : 'scans.start.remainingHint')}
      </Text>
    </HeroCard>
  );
});

interface EventSheetProps {
  readonly kind: EventEntryKind;
  readonly onClose: () => void;
}

const EventSheet = observer(function EventSheet({ kind, onClose }: EventSheetProps): ReactElement {
  const alliance = useAlliance();
  return (
    <PageSheet title={t('scans.start.chooseEvent')} onClose={onClose}>
      <SectionedList
        sections={[{ key: 'events', items: listEventOptions(alliance, kind) }]}
        getKey={({ target }) => target.eventId}
        renderItem={({ target, dateText }) => (
          <KindRow
            kind={kind}
            title={getTargetTitle(alliance.view, target)}
            subtitle={dateText}
            onPress={() => {
              onClose();
              openScan(target);
            }}
          />
        )}
        empty={
          <EmptyState
            icon={CalendarX}
            title={t('scans.start.noEvents')}
            message={t(`scans.start.noEventsHint.${kind}`)}
          />
        }
      />
    </PageSheet>
  );
});
