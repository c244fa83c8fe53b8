import { getPower, POWER_BASES } from '@alliance/core/members/power';
import { router } from 'expo-router';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footer, Screen, ScreenFrame } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { ProposalEditor } from './ProposalEditor.ts';
import { RosterFigures } from './RosterFigures.tsx';
import { RosterList } from './RosterList.tsx';
import { useRosterMoves } from './useRosterMoves.tsx';

export const ProposalScreen = observer(function ProposalScreen({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const [editor] = useState(() => new ProposalEditor(alliance, match));
  const moves = useRosterMoves(editor);
  const titleBar = <StackHeader title={t('roster.proposal.title')} subtitle={t('roster.proposal.subtitle')} />;

  async function confirmProposal(): Promise<void> {
    if (!(await editor.confirm())) return;
    showToast({ kind: 'success', title: t('roster.confirmed') });
    router.dismissTo(`/matches/${match.id}?tab=map`);
  }

  if (editor.candidates.length === 0) {
    return (
      <Screen header={titleBar}>
        <EmptyState
          icon={UserX}
          color={match.type}
          title={t('roster.noCandidates.title')}
          message={t('roster.noCandidates.message')}
        />
      </Screen>
    );
  }

  const noPowerCount = editor.candidates.filter(({ member }) => getPower(member, editor.basis) === null).length;
  const header = (
    <>
      {titleBar}
      <SegmentedControl
        label={t('roster.basis')}
        options={POWER_BASES.map((basis) => ({ value: basis, label: t(`storms.bases.${basis}`) }))}
        value={editor.basis}
        onChange={(basis) => editor.setBasis(basis)}
      />
    </>
  );
  const summary = (
    <>
      <RosterFigures editor={editor} />
      {editor.removedNames.length > 0 && (
        <Banner
          icon={UserX}
          color="danger"
          message={t('roster.proposal.removed', { names: editor.removedNames.join(', ') })}
        />
      )}
      {noPowerCount > 0 && (
        <Banner icon={TriangleAlert} color="accent" message={t('roster.noPowerWarning', { count: noPowerCount })} />
      )}
    </>
  );
  return (
    <ScreenFrame header={header}>
      <RosterList match={match} editor={editor} moves={moves} header={summary} />
      <Footer>
        <Row>
          <Button label={t('common.discard')} variant="secondary" onPress={goBack} />
          <Button label={t('roster.confirm')} fills onPress={confirmProposal} />
        </Row>
      </Footer>
    </ScreenFrame>
  );
});
