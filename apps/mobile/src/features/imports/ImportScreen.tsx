import { ValueFieldSchema } from '@alliance/core/imports/layout';
import type { PreviewEntry } from '@alliance/core/imports/previewImport';
import type { Sheet } from '@alliance/core/imports/sheet';
import { IdSchema } from '@alliance/core/records/id';
import { DateSchema } from '@alliance/core/time/calendar';
import { getGameDay } from '@alliance/core/time/gameTime';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button, IconButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen, ScreenFrame } from '../../ui/Screen.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { ColumnsStep } from './ColumnsStep.tsx';
import { ImportDraft } from './ImportDraft.ts';
import { PreviewStep } from './PreviewStep.tsx';
import { SourceStep } from './SourceStep.tsx';

const ImportParamsSchema = v.object({
  subject: v.fallback(v.nullable(ValueFieldSchema), null),
  date: v.fallback(v.nullable(DateSchema), null),
  eventId: v.fallback(v.nullable(IdSchema), null),
});

type Step =
  | { name: 'source' }
  | { name: 'columns' | 'preview'; draft: ImportDraft }
  | { name: 'done'; savedEntries: readonly PreviewEntry[] };

/** A link may give the `subject` of untitled columns, the `date` of undated values and the `eventId` of scores. */
export function ImportScreen(): ReactElement {
  const alliance = useAlliance();
  const { subject, date, eventId } = v.parse(ImportParamsSchema, useLocalSearchParams());
  const [step, setStep] = useState<Step>({ name: 'source' });
  const [text, setText] = useState('');
  useDiscardGuard('draft' in step || text.trim() !== '');

  function startDraft(sheets: readonly Sheet[]): void {
    const today = getGameDay(alliance.clock.getCurrentTime(), alliance.profile.resetTime);
    const draft = new ImportDraft(alliance, sheets, { today, subject, defaultDate: date ?? today, eventId });
    setStep({ name: 'columns', draft });
  }

  function finishImport(savedEntries: readonly PreviewEntry[]): void {
    setText('');
    setStep({ name: 'done', savedEntries });
  }

  function showPreviousStep(): void {
    if (step.name === 'source') goBack();
    else setStep(step.name === 'preview' ? { ...step, name: 'columns' } : { name: 'source' });
  }

  if (step.name === 'done') return <DoneScreen savedEntries={step.savedEntries} onRestart={showPreviousStep} />;
  const header = (
    <StackHeader
      title={t(`imports.steps.${step.name}.title`)}
      subtitle={t(`imports.steps.${step.name}.subtitle`)}
      leading={<IconButton icon={ChevronLeft} label={t('common.back')} onPress={showPreviousStep} />}
    />
  );
  return (
    <ScreenFrame header={header}>
      {step.name === 'source' && <SourceStep text={text} onTextChange={setText} onRead={startDraft} />}
      {step.name === 'columns' && (
        <ColumnsStep draft={step.draft} onNext={() => setStep({ ...step, name: 'preview' })} />
      )}
      {step.name === 'preview' && <PreviewStep draft={step.draft} onSaved={finishImport} />}
    </ScreenFrame>
  );
}

interface DoneScreenProps {
  readonly savedEntries: readonly PreviewEntry[];
  readonly onRestart: () => void;
}

function DoneScreen({ savedEntries, onRestart }: DoneScreenProps): ReactElement {
  const newCount = savedEntries.filter(({ status }) => status === 'new').length;
  const footer = (
    <>
      <Button label={t('imports.done.again')} variant="link" onPress={onRestart} />
      <Button label={t('imports.done.finish')} onPress={goBack} />
    </>
  );
  return (
    <Screen header={<StackHeader title="" />} footer={footer}>
      <EmptyState
        icon={CircleCheck}
        color="success"
        title={t('imports.done.title')}
        message={t('imports.done.message', { newCount, changedCount: savedEntries.length - newCount })}
      />
    </Screen>
  );
}
