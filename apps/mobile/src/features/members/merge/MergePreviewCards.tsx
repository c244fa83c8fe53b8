import type { MergePreview } from '@alliance/core/members/merge/schemas';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Banner } from '../../../ui/Banner.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { HeroCard } from '../../../ui/HeroCard.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Footnote, Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { ConflictList } from './ConflictList.tsx';

const COUNTED_TABLE_NAMES = ['scores', 'powerSnapshots', 'rosterSlots'] as const;

export function MergePreviewCards({ preview }: { readonly preview: MergePreview }): ReactElement {
  const { name, rank, aliases, isActive, hasAccount, recordCounts, conflicts } = preview;
  return (
    <>
      <HeroCard color="accent">
        <Text variant="label" color="accent">
          {t('members.merge.result')}
        </Text>
        <Row wraps>
          <Text variant="title">{name}</Text>
          <Chip label={isActive ? rank : t('common.formerMember')} />
          {hasAccount && <Chip label={t('members.onTheApp')} color="success" />}
        </Row>
        {aliases.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('members.merge.aliases', { names: aliases.join(', ') })}
          </Text>
        )}
        <Row align="flex-start">
          {COUNTED_TABLE_NAMES.map((tableName) => (
            <Column key={tableName} gap={0} fills accessible>
              <Text variant="heading">{recordCounts[tableName] ?? 0}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`members.merge.counts.${tableName}`)}
              </Text>
            </Column>
          ))}
        </Row>
      </HeroCard>
      <Footnote>{t('members.merge.everythingMoves')}</Footnote>
      {conflicts.length === 0 ? (
        <Banner icon={CircleCheck} color="success" message={t('members.merge.noConflicts')} />
      ) : (
        <Section title={t('members.merge.conflicts')} trailing={conflicts.length}>
          <Footnote>{t('members.merge.conflictsHint')}</Footnote>
          <ConflictList conflicts={conflicts} />
        </Section>
      )}
    </>
  );
}
