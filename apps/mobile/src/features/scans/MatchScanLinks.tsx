import { hasPro } from '@alliance/core/alliance/profile';
import { listResultSteps } from '@alliance/core/scans/target';
import { t } from 'i18next';
import ScanText from 'lucide-react-native/icons/scan-text';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { findStoredDraft } from './ScanDraft.ts';
import { openScan } from './scanKinds.ts';

const ScanLinkRow = observer(function ScanLinkRow(props: ListRowProps): ReactElement {
  const { profile, clock } = useAlliance();
  const proChip = !hasPro(profile, clock.observeMinute()) && <Chip label={t('common.pro')} color="accent" />;
  return <ListRow {...props} leading={<IconTile icon={ScanText} color="shield" />} trailing={proChip} />;
});

/** Continues at an unsaved review, or else at the first step without data. */
export function ResultsScanLink({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  function openNextStep(): void {
    const steps = listResultSteps(alliance.view, match);
    const step =
      steps.find(({ kind }) => findStoredDraft(alliance, { kind, eventId: match.id })) ??
      steps.find(({ isSaved }) => !isSaved);
    openScan({ kind: step?.kind ?? 'resultsMail', eventId: match.id });
  }
  return (
    <ScanLinkRow
      title={t('scans.resultsLink')}
      subtitle={t(`scans.resultsLinkDetail.${match.type}`)}
      onPress={openNextStep}
    />
  );
}

export function ParticipantsScanLink({ match }: MatchProps): ReactElement {
  return (
    <ScanLinkRow
      title={t('scans.participantsLink')}
      subtitle={t('scans.participantsLinkDetail')}
      onPress={() => openScan({ kind: 'participants', eventId: match.id })}
    />
  );
}
