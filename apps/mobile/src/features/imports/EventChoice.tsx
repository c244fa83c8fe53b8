import { isScoreField } from '@alliance/core/imports/layout';
import { listScoredEvents, type ScoredEvent } from '@alliance/core/imports/scoredEvents';
import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Swords from 'lucide-react-native/icons/swords';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatRelativeDate } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { Section } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { ImportDraft } from './ImportDraft.ts';

/** Chooses the event that the sheet's scores belong to, among those that have its kinds of score. */
export const EventChoice = observer(function EventChoice({ draft }: { readonly draft: ImportDraft }): ReactElement {
  const { view, clock } = useAlliance();
  const [isOpen, setIsOpen] = useState(false);
  const categories = draft.choices.layout.columns.map(({ field }) => field).filter(isScoreField);
  const events = listScoredEvents(view, clock.getCurrentTime()).filter((event) =>
    categories.some((category) => event.categories.includes(category)),
  );
  const chosenEvent = events.find(({ id }) => id === draft.choices.eventId);
  const unchosenTitle = draft.hasDatedScores ? t('imports.columns.eventByDate') : t('imports.columns.chooseEvent');

  function describeEvent({ date, isClosed }: ScoredEvent): string {
    const dateText = formatRelativeDate(date, draft.intent.today);
    return isClosed ? `${dateText} · ${t('imports.columns.eventClosed')}` : dateText;
  }

  function chooseEvent(eventId: string | null): void {
    draft.update({ eventId });
    setIsOpen(false);
  }

  return (
    <Section title={t('imports.columns.event')}>
      <RowGroup>
        <ListRow
          title={chosenEvent?.name ?? unchosenTitle}
          subtitle={chosenEvent && describeEvent(chosenEvent)}
          leading={<IconTile icon={Swords} color="desert" />}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <PageSheet title={t('imports.columns.chooseEvent')} onClose={() => setIsOpen(false)}>
          <SectionedList
            sections={[{ key: 'events', items: events }]}
            getKey={({ id }) => id}
            renderItem={(event) => (
              <ListRow
                title={event.name}
                subtitle={describeEvent(event)}
                leading={
                  <IconTile icon={event.isClosed ? Lock : Swords} color={event.isClosed ? 'textSecondary' : 'desert'} />
                }
                onPress={() => chooseEvent(event.id)}
              />
            )}
            header={
              draft.hasDatedScores && (
                <RowGroup>
                  <ListRow title={unchosenTitle} onPress={() => chooseEvent(null)} />
                </RowGroup>
              )
            }
            empty={
              <EmptyState
                icon={Swords}
                title={t('imports.columns.noEvents')}
                message={t('imports.columns.noEventsHint')}
              />
            }
          />
        </PageSheet>
      )}
    </Section>
  );
});
