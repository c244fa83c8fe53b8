import { deletePact, setPactStatus } from '@alliance/core/pacts/pactCommands';
import { pacts } from '@alliance/core/pacts/tables';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { EditMenuButton } from '../shared/EditMenuButton.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { TextSection } from '../shared/TextSection.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatPactDate, getPactTitle } from './describePact.ts';
import type { PactProps } from './PactRoute.tsx';

export const PactScreen = observer(function PactScreen({ pact }: PactProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { id: pactId, tag } = pact;
  const isActive = pact.status === 'active';

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pacts.pact.endTitle', { tag }),
      message: t('pacts.pact.endMessage'),
      confirmLabel: t('pacts.pact.end'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(setPactStatus, { pactId, status: 'ended' });
  }

  async function removePact(): Promise<void> {
    if (await alliance.submit(deletePact, { pactId })) goBack();
  }

  const menuButton = (
    <EditMenuButton
      title={getPactTitle(pact)}
      editHref={`/pacts/${pactId}/edit`}
      deleteMessage={t('pacts.pact.deleteMessage')}
      onDelete={removePact}
    />
  );
  const statusButton = isActive ? (
    <Button label={t('pacts.pact.end')} variant="danger" onPress={() => void confirmEnd()} />
  ) : (
    <Button
      label={t('pacts.pact.resume')}
      onPress={() => alliance.submit(setPactStatus, { pactId, status: 'active' })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('pacts.pact.title')} action={alliance.isOfficer && menuButton} />}
      footer={alliance.isOfficer && statusButton}
    >
      <PactHero pact={pact} />
      <TextSection title={t('pacts.form.terms')} text={pact.terms} />
      <TextSection title={t('pacts.form.contact')} text={pact.contact} />
      {isActive && pact.terms === '' && <Footnote>{t('pacts.pact.noTerms')}</Footnote>}
    </Screen>
  );
});

const PactHero = observer(function PactHero({ pact }: PactProps): ReactElement {
  const { view, profile } = useAlliance();
  const color = pact.status === 'active' ? 'train' : 'textSecondary';
  const start = formatPactDate(pact.since);
  return (
    <HeroCard color={color}>
      <Row justify="space-between" wraps>
        <Text variant="label" color={color}>
          {t('pacts.pact.server', { server: pact.server ?? profile.server })}
        </Text>
        <PendingChip isPending={view.isPending(pacts, pact)}>
          <Chip label={t(`pacts.pact.labels.${pact.status}`)} color={color} />
        </PendingChip>
      </Row>
      <Text variant="hero">{t('pacts.tag', { tag: pact.tag })}</Text>
      {pact.name !== '' && <Text variant="headline">{pact.name}</Text>}
      <Text variant="caption" color="textSecondary">
        {pact.endedOn
          ? t('pacts.pact.period', { start, end: formatPactDate(pact.endedOn) })
          : t('pacts.pact.from', { start })}
      </Text>
    </HeroCard>
  );
});
