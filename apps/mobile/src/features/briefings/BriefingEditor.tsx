import { stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Input } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import { CharacterCounter } from './CharacterCounter.tsx';
import type { BriefingDraft } from './useBriefingDraft.ts';

interface BriefingEditorProps {
  readonly match: StormMatch;
  readonly draft: BriefingDraft;
}

export const BriefingEditor = observer(function BriefingEditor({ match, draft }: BriefingEditorProps): ReactElement {
  const { view } = useAlliance();
  const copyText = useCopyText();
  const isPending = (view.confirmed.get(stormMatches, match)?.briefing ?? '') !== match.briefing;
  return (
    <Column gap={spacing.tiny}>
      <Input
        aria-label={t('briefings.title')}
        placeholder={t('briefings.placeholder')}
        value={draft.text}
        onChangeText={draft.setText}
        multiline
        style={styles.input}
      />
      <Row style={styles.statusRow}>
        <Row fills wraps>
          <CharacterCounter text={draft.text} />
          {draft.hasChanges ? (
            <Chip label={t('briefings.unsaved')} color="accent" />
          ) : (
            <PendingChip isPending={isPending}>
              {draft.text !== '' && <Chip label={t('common.saved')} icon={Check} color="success" />}
            </PendingChip>
          )}
        </Row>
        <Button
          label={t('common.copy')}
          accessibilityLabel={t('briefings.copyBriefing')}
          icon={Copy}
          variant="secondary"
          isSmall
          isDisabled={draft.text === ''}
          onPress={() => copyText(draft.text)}
        />
      </Row>
      {draft.hasConflict && (
        <Banner icon={TriangleAlert} color="accent" message={`${t('briefings.changedByOther')}\n\n${match.briefing}`} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  input: { minHeight: 150, maxHeight: 260 },
  statusRow: { paddingLeft: spacing.tiny },
});
