import {
  DEFAULT_MEMBER_FILTER,
  FILTER_VALUES,
  MEMBER_SORTS,
  type MemberFilter,
  type MemberSort,
} from '@alliance/core/members/memberList';
import { RANKS, RankSchema } from '@alliance/core/members/ranks';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../../../ui/Button.tsx';
import { ChoiceChips, SegmentedControl } from '../../../ui/choices.tsx';
import { Row } from '../../../ui/layout.tsx';
import { PageSheet } from '../../../ui/PageSheet.tsx';
import { Footer, ScrollArea } from '../../../ui/Screen.tsx';
import { Section } from '../../../ui/Section.tsx';

export interface ListSettings {
  readonly sort: MemberSort;
  readonly isReversed: boolean;
  readonly filter: MemberFilter;
}

type FilterValue = MemberFilter[keyof MemberFilter];

const RANK_VALUES = ['any', ...[...RANKS].reverse()] as const;

export function getFilterLabel(value: FilterValue): string {
  return v.is(RankSchema, value) ? value : t(`members.list.filterValues.${value}`);
}

interface MemberFilterSheetProps {
  readonly settings: ListSettings;
  readonly matchCount: number;
  readonly onChange: (settings: ListSettings) => void;
  readonly onClose: () => void;
}

export function MemberFilterSheet({ settings, matchCount, onChange, onClose }: MemberFilterSheetProps): ReactElement {
  const { sort, isReversed, filter } = settings;
  const isByName = sort === 'name';

  function renderFilter<TName extends keyof MemberFilter>(
    name: TName,
    values: readonly MemberFilter[TName][],
  ): ReactElement {
    const filterName: keyof MemberFilter = name;
    const label = t(`members.list.filterLabels.${filterName}`);
    const Choices = name === 'rank' ? SegmentedControl : ChoiceChips;
    return (
      <Section title={label}>
        <Choices
          label={label}
          options={values.map((value) => ({ value, label: getFilterLabel(value) }))}
          value={filter[name]}
          onChange={(value) => onChange({ ...settings, filter: { ...filter, [name]: value } })}
        />
      </Section>
    );
  }

  return (
    <PageSheet title={t('members.list.sortAndFilter')} onClose={onClose}>
      <ScrollArea>
        <Section title={t('members.list.sortBy')}>
          <ChoiceChips
            label={t('members.list.sortBy')}
            options={MEMBER_SORTS.map((value) => ({ value, label: t(`members.list.sorts.${value}`) }))}
            value={sort}
            onChange={(value) => onChange({ ...settings, sort: value })}
          />
          <SegmentedControl
            label={t('members.list.order')}
            options={[
              { value: false, label: isByName ? t('members.list.alphabetical') : t('members.list.highestFirst') },
              { value: true, label: isByName ? t('members.list.reverseAlphabetical') : t('members.list.lowestFirst') },
            ]}
            value={isReversed}
            onChange={(value) => onChange({ ...settings, isReversed: value })}
          />
        </Section>
        {renderFilter('status', FILTER_VALUES.status)}
        {renderFilter('rank', RANK_VALUES)}
        {renderFilter('power', FILTER_VALUES.power)}
        {renderFilter('growth', FILTER_VALUES.growth)}
        {renderFilter('activity', FILTER_VALUES.activity)}
      </ScrollArea>
      <Footer>
        <Row>
          <Button
            label={t('members.list.reset')}
            variant="secondary"
            onPress={() => onChange({ ...settings, filter: DEFAULT_MEMBER_FILTER })}
          />
          <Button label={t('members.list.show', { count: matchCount })} fills onPress={onClose} />
        </Row>
      </Footer>
    </PageSheet>
  );
}
