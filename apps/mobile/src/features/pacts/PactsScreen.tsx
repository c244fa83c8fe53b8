import { searchPacts } from '@alliance/core/pacts/searchPacts';
import { pacts, PactStatusSchema, type Pact } from '@alliance/core/pacts/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy.js';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { SearchField } from '../../ui/TextField.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatPactDate, getPactTitle } from './describePact.ts';
import { VerdictCard } from './VerdictCard.tsx';

function openNewPact(): void {
  router.push('/pacts/new');
}

export const PactsScreen = observer(function PactsScreen(): ReactElement {
  const { view, profile, isOfficer } = useAlliance();
  const [query, setQuery] = useState('');
  const allPacts = sortBy(view.list(pacts), [({ tag }) => tag.toLowerCase(), 'id']);
  const search = query.trim() === '' ? undefined : searchPacts(allPacts, profile, query);
  const sections = PactStatusSchema.options.map((status) => {
    const items = (search?.matches ?? allPacts).filter((pact) => pact.status === status);
    return { key: status, title: t(`pacts.statuses.${status}`), trailing: items.length, items };
  });

  const header = (
    <>
      <StackHeader
        title={t('pacts.title')}
        action={isOfficer && <IconButton icon={Plus} label={t('pacts.add')} variant="primary" onPress={openNewPact} />}
      />
      <SearchField label={t('pacts.search')} value={query} onChange={setQuery} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Handshake}
      color="train"
      title={t('pacts.empty.title')}
      message={isOfficer ? t('pacts.empty.officerMessage') : t('pacts.empty.memberMessage')}
    >
      {isOfficer && <Button label={t('pacts.add')} onPress={openNewPact} />}
    </EmptyState>
  );
  return (
    <ScreenFrame header={header}>
      <SectionedList
        sections={sections}
        getKey={(pact) => pact.id}
        renderItem={(pact) => <PactRow pact={pact} />}
        header={search ? <VerdictCard search={search} /> : <Footnote>{t('pacts.searchHint')}</Footnote>}
        empty={search ? undefined : emptyState}
      />
    </ScreenFrame>
  );
});

const PactRow = observer(function PactRow({ pact }: { readonly pact: Pact }): ReactElement {
  const { view, profile } = useAlliance();
  const isActive = pact.status === 'active';
  const values = { server: pact.server ?? profile.server, date: formatPactDate(pact.endedOn ?? pact.since) };
  return (
    <ListRow
      title={getPactTitle(pact)}
      titleColor={isActive ? 'textPrimary' : 'textSecondary'}
      subtitle={isActive ? t('pacts.since', values) : t('pacts.endedOn', values)}
      leading={<IconTile icon={Handshake} color={isActive ? 'train' : 'textMuted'} />}
      trailing={view.isPending(pacts, pact) && <PendingChip isPending />}
      onPress={() => router.push(`/pacts/${pact.id}`)}
    />
  );
});
