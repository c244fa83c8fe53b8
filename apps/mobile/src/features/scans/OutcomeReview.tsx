import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { CONFIDENCE_THRESHOLD, type ScanOutcome } from '@alliance/core/scans/reading';
import type { SaveReviewInput } from '@alliance/core/scans/saveReview';
import { OutcomeFormSchema } from '@alliance/core/storms/matchReview';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type * as v from 'valibot';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { OutcomeFields } from '../results/OutcomeFields.tsx';
import { useDraftForm } from '../shared/useDraftForm.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { CropImage } from './CropImage.tsx';
import { FooterNote } from './ScanNotices.tsx';

interface OutcomeReviewProps extends MatchProps {
  readonly batchId: string;
  readonly outcome: ScanOutcome;
  readonly onConfirm: (outcome: SaveReviewInput['outcome']) => Promise<void>;
}

/** The review of a results mail. */
export const OutcomeReview = observer(function OutcomeReview(props: OutcomeReviewProps): ReactElement {
  const { match, batchId, outcome, onConfirm } = props;
  const { isOffline } = useAlliance();
  const readValues: v.InferInput<typeof OutcomeFormSchema> = {
    result: outcome.result ?? '',
    opponent: '',
    ownScore: formatAmount(outcome.ownScore),
    opponentScore: formatAmount(outcome.opponentScore),
  };
  const { form } = useDraftForm(`scanOutcome:${batchId}`, OutcomeFormSchema, readValues);
  return (
    <>
      <ScrollArea>
        <Row justify="space-between" wraps>
          <Text role="heading" variant="title">
            {t('scans.outcome.title')}
          </Text>
          {outcome.confidence < CONFIDENCE_THRESHOLD && (
            <Chip label={t('scans.outcome.uncertain')} color="accent" icon={TriangleAlert} />
          )}
        </Row>
        <CropImage batchId={batchId} />
        <OutcomeFields form={form} />
        {match.result !== null && <Banner icon={Info} message={t('scans.outcome.replaces')} />}
      </ScrollArea>
      <Footer>
        <Button label={t('scans.outcome.confirm')} isDisabled={isOffline} onPress={form.handleSubmit(onConfirm)} />
        <FooterNote />
      </Footer>
    </>
  );
});
