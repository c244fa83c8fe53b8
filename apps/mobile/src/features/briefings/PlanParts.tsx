import { t } from 'i18next';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Section } from '../../ui/Section.tsx';
import { AnnouncementCard } from './AnnouncementCard.tsx';

interface PlanPartsProps {
  readonly parts: readonly string[];
  /** Omit it when the briefing cannot be edited. */
  readonly onEdit?: (part: string) => void;
}

export function PlanParts({ parts, onEdit }: PlanPartsProps): ReactElement {
  const isSplit = parts.length > 1;
  return (
    <Section title={t('briefings.fromPlan')} trailing={t('briefings.fromPlanHint')}>
      {parts.map((part, index) => (
        <AnnouncementCard
          key={index}
          title={isSplit ? t('briefings.part', { number: index + 1, count: parts.length }) : t('briefings.wholePlan')}
          copyLabel={isSplit ? t('briefings.copyPart', { number: index + 1 }) : t('briefings.copyPlan')}
          text={part}
        >
          {onEdit && (
            <Button
              label={t('briefings.editPart')}
              icon={Pencil}
              variant="secondary"
              isSmall
              onPress={() => onEdit(part)}
            />
          )}
        </AnnouncementCard>
      ))}
    </Section>
  );
}
