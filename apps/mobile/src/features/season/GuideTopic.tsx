import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import type { GuideEntry } from './guides.ts';

interface GuideTopicProps {
  readonly title: string;
  readonly entries: readonly GuideEntry[];
}

export function GuideTopic({ title, entries }: GuideTopicProps): ReactElement {
  return (
    <Section title={title}>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow key={entry.title} title={entry.title} subtitle={entry.text} />
        ))}
      </RowGroup>
    </Section>
  );
}
