import { joinRequests } from '@alliance/core/alliance/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy.js';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Section } from '../../ui/Section.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';

/** Dozens arrive on the day that the code is posted, and they must not push the tools off the screen. */
const COLLAPSED_REQUEST_COUNT = 3;

export const JoinRequestSection = observer(function JoinRequestSection(): ReactElement | null {
  const { view, clock } = useAlliance();
  const [isExpanded, setIsExpanded] = useState(false);
  const requests = sortBy(view.list(joinRequests), (request) => request.requestedAt);
  if (requests.length === 0) return null;
  const shownRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);
  return (
    <Section title={t('alliance.requests.title')} trailing={requests.length}>
      <RowGroup>
        {shownRequests.map((request) => (
          <MemberRow
            key={request.id}
            member={request}
            subtitle={formatLocalDayAndTime(request.requestedAt, clock.observeMinute())}
            trailing={<Chip label={t('alliance.requests.review')} color="accent" />}
            onPress={() => router.push(`/join-requests/${request.id}`)}
          />
        ))}
        {shownRequests.length < requests.length && (
          <Button
            label={t('alliance.requests.showAll', { count: requests.length })}
            variant="link"
            isSmall
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
});
