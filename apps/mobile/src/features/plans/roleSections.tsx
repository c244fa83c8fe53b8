import type { Member } from '@alliance/core/members/tables';
import { findCoveredStarter, type Lineup } from '@alliance/core/plans/lineup';
import { MAX_JUDICATOR_COUNT } from '@alliance/core/plans/maps';
import { pairSubstitute, setJudicator } from '@alliance/core/plans/planCommands';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Card, RowGroup } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { AddChip, ChipGroup, PlayerChip } from './playerChips.tsx';
import { StarterPicker } from './StarterPicker.tsx';

interface RoleSectionProps {
  readonly matchId: string;
  readonly lineup: Lineup;
  readonly isEditable: boolean;
}

export function JudicatorSection({ matchId, lineup, isEditable }: RoleSectionProps): ReactElement {
  const alliance = useAlliance();
  const [isPicking, setIsPicking] = useState(false);
  const judicators = [...lineup.starters, ...lineup.withdrawnStarters].filter(({ isJudicator }) => isJudicator);

  function submitJudicator(memberId: string, isJudicator: boolean): void {
    void alliance.submit(setJudicator, { matchId, memberId, isJudicator });
  }

  return (
    <Section
      title={t('plans.judicators.title')}
      trailing={t('plans.judicators.count', { count: judicators.length, limit: MAX_JUDICATOR_COUNT })}
    >
      <Card>
        <ChipGroup>
          {judicators.map((starter) => (
            <PlayerChip
              key={starter.memberId}
              starter={starter}
              hasWithdrawn={lineup.withdrawnStarters.includes(starter)}
              onRemove={isEditable ? () => submitJudicator(starter.memberId, false) : undefined}
            />
          ))}
          {isEditable && judicators.length < MAX_JUDICATOR_COUNT && (
            <AddChip label={t('plans.judicators.add')} onPress={() => setIsPicking(true)} />
          )}
          {!isEditable && judicators.length === 0 && <Text color="textSecondary">{t('plans.judicators.none')}</Text>}
        </ChipGroup>
      </Card>
      {isPicking && (
        <StarterPicker
          title={t('plans.judicators.add')}
          starters={lineup.starters.filter(({ isJudicator }) => !isJudicator)}
          labels={lineup.labels}
          onSelect={(memberId) => submitJudicator(memberId, true)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

export function SubstituteSection({ matchId, lineup, isEditable }: RoleSectionProps): ReactElement {
  const alliance = useAlliance();
  const [editedSubstitute, setEditedSubstitute] = useState<Member>();

  function submitPairing(substituteId: string, starterId: string | null): void {
    setEditedSubstitute(undefined);
    void alliance.submit(pairSubstitute, { matchId, substituteId, starterId });
  }

  return (
    <Section title={t('plans.substitutes.title')} trailing={lineup.substitutes.length}>
      <RowGroup>
        {lineup.substitutes.map((substitute) => {
          const name = findCoveredStarter(lineup, substitute.id)?.member.name;
          return (
            <MemberRow
              key={substitute.id}
              member={substitute}
              subtitle={name ? t('plans.substitutes.covers', { name }) : t('plans.substitutes.unpaired')}
              subtitleColor={name ? lineup.stormType : 'textSecondary'}
              onPress={isEditable ? () => setEditedSubstitute(substitute) : undefined}
            />
          );
        })}
      </RowGroup>
      {editedSubstitute && (
        <StarterPicker
          title={t('plans.substitutes.pickerTitle', { name: editedSubstitute.name })}
          starters={[...lineup.withdrawnStarters, ...lineup.starters]}
          labels={lineup.labels}
          header={
            <RowGroup>
              <ListRow title={t('plans.substitutes.anyone')} onPress={() => submitPairing(editedSubstitute.id, null)} />
            </RowGroup>
          }
          onSelect={(starterId) => submitPairing(editedSubstitute.id, starterId)}
          onClose={() => setEditedSubstitute(undefined)}
        />
      )}
    </Section>
  );
}
