import type { Member } from '@alliance/core/members/tables';
import { chooseSuccessor, type ReuseReview, type SuccessorChoices, type Vacancy } from '@alliance/core/plans/reuse';
import type { BuildingLabels } from '@alliance/core/plans/tables';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { formatRoute } from './postNames.ts';

interface VacancyListProps {
  readonly review: ReuseReview;
  readonly labels: BuildingLabels;
  readonly onChange: (choices: SuccessorChoices) => void;
}

function getAbsenteeName({ member }: Vacancy): string {
  return member?.name ?? t('common.formerMember');
}

/** The players of a saved plan who are not starting, each with the starter who takes their posts. */
export function VacancyList({ review, labels, onChange }: VacancyListProps): ReactElement {
  const [editedMemberId, setEditedMemberId] = useState<string>();
  const editedVacancy = review.vacancies.find(({ assignment }) => assignment.memberId === editedMemberId);
  const hasNewcomers = review.newcomers.length > 0;

  function describeNewcomer({ id }: Member): string {
    const vacancy = review.vacancies.find(({ successor }) => successor?.id === id);
    return vacancy ? formatRoute(vacancy.assignment.postIds, labels) : t('plans.map.unassigned');
  }

  function selectSuccessor(vacancy: Vacancy, successorId: string | null): void {
    setEditedMemberId(undefined);
    onChange(chooseSuccessor(review, vacancy, successorId));
  }

  return (
    <Section title={t('plans.reuse.changes')} trailing={hasNewcomers ? t('plans.reuse.changeHint') : undefined}>
      <RowGroup>
        {review.vacancies.map((vacancy) => {
          const { assignment, reason, successor } = vacancy;
          const name = getAbsenteeName(vacancy);
          return (
            <ListRow
              key={assignment.memberId}
              title={t('plans.reuse.absentee', { name, reason: t(`plans.reuse.reasons.${reason}`) })}
              subtitle={t('plans.reuse.succession', {
                name: successor?.name ?? t('plans.reuse.nobody'),
                route: formatRoute(assignment.postIds, labels),
              })}
              subtitleColor={successor ? 'success' : 'danger'}
              leading={<Avatar name={name} />}
              onPress={hasNewcomers ? () => setEditedMemberId(assignment.memberId) : undefined}
            />
          );
        })}
      </RowGroup>
      {editedVacancy && (
        <MemberPicker
          title={t('plans.reuse.pickerTitle', { name: getAbsenteeName(editedVacancy) })}
          members={review.newcomers}
          getSubtitle={describeNewcomer}
          header={
            <RowGroup>
              <ListRow title={t('plans.reuse.nobody')} onPress={() => selectSuccessor(editedVacancy, null)} />
            </RowGroup>
          }
          onSelect={({ id }) => selectSuccessor(editedVacancy, id)}
          onClose={() => setEditedMemberId(undefined)}
        />
      )}
    </Section>
  );
}
