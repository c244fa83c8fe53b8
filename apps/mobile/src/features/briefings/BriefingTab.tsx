import { MAX_BRIEFING_LENGTH } from '@alliance/core/game/storms';
import { getVisibleLineup, hasAssignments } from '@alliance/core/plans/lineup';
import { splitIntoNumberedParts } from '@alliance/core/text/numberedParts';
import { router } from 'expo-router';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { formatPlanOutline } from '../plans/planOutline.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { AnnouncementCard } from './AnnouncementCard.tsx';
import { BriefingEditor } from './BriefingEditor.tsx';
import { PlanParts } from './PlanParts.tsx';
import { useBriefingDraft, type BriefingDraft } from './useBriefingDraft.ts';

interface BriefingProps extends MatchProps {
  readonly planParts: readonly string[];
}

export const BriefingTab = observer(function BriefingTab({ match }: MatchProps): ReactElement {
  const { view, actor, profile, isOfficer } = useAlliance();
  const lineup = getVisibleLineup(view, match, actor);
  const planParts = hasAssignments(lineup)
    ? splitIntoNumberedParts(formatPlanOutline(match, lineup, profile.resetTime), MAX_BRIEFING_LENGTH)
    : [];
  const Briefing = isOfficer && !match.isClosed ? EditableBriefing : ReadOnlyBriefing;
  return <Briefing match={match} planParts={planParts} />;
});

const EditableBriefing = observer(function EditableBriefing({ match, planParts }: BriefingProps): ReactElement {
  const { confirm } = useDialogs();
  const draft = useBriefingDraft(match);

  async function replaceText(part: string): Promise<void> {
    const question = {
      title: t('briefings.replaceTitle'),
      message: t('briefings.replaceMessage'),
      confirmLabel: t('briefings.replace'),
      isDestructive: true,
    };
    if (draft.text === '' || (await confirm(question))) draft.setText(part);
  }

  return (
    <>
      <ScrollArea>
        <BriefingEditor match={match} draft={draft} />
        {planParts.length > 0 ? (
          <PlanParts parts={planParts} onEdit={(part) => void replaceText(part)} />
        ) : (
          <Banner
            icon={Info}
            message={t('briefings.noPlan')}
            action={
              <Button
                label={t('briefings.openMap')}
                variant="link"
                isSmall
                onPress={() => router.setParams({ tab: 'map' })}
              />
            }
          />
        )}
      </ScrollArea>
      {draft.hasChanges && (
        <Footer>
          <Row>
            <DiscardButton draft={draft} />
            <Button label={t('briefings.save')} fills onPress={draft.save} />
          </Row>
        </Footer>
      )}
    </>
  );
});

/** A draft remains here when the match was closed, or its author was demoted, before it was saved. */
const ReadOnlyBriefing = observer(function ReadOnlyBriefing({ match, planParts }: BriefingProps): ReactElement {
  const draft = useBriefingDraft(match);
  return (
    <ScrollArea>
      {draft.hasChanges && (
        <AnnouncementCard title={t('briefings.unsavedTitle')} text={draft.text} copyLabel={t('common.copy')}>
          <DiscardButton draft={draft} />
        </AnnouncementCard>
      )}
      {match.briefing !== '' && (
        <AnnouncementCard title={t('briefings.title')} text={match.briefing} copyLabel={t('briefings.copyBriefing')} />
      )}
      {planParts.length > 0 && <PlanParts parts={planParts} />}
      {match.briefing === '' && planParts.length === 0 && (
        <EmptyState
          icon={Megaphone}
          color={match.type}
          title={t('briefings.emptyTitle')}
          message={t('briefings.emptyMessage')}
        />
      )}
    </ScrollArea>
  );
});

function DiscardButton({ draft }: { readonly draft: BriefingDraft }): ReactElement {
  const { confirm } = useDialogs();
  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('briefings.discardTitle'),
      message: t('briefings.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) draft.discard();
  }
  return <Button label={t('common.discard')} variant="secondary" onPress={() => void discardDraft()} />;
}
