import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { ImageSection } from './ImageSection.tsx';
import { getImageActivity } from './ScanDraft.ts';
import { FooterNote } from './ScanNotices.tsx';
import type { ScanStepProps } from './useImagePicker.ts';

/** Shown while images are read, and afterwards when none gave a result. */
export const ReadingStep = observer(function ReadingStep({ draft, picker }: ScanStepProps): ReactElement {
  const { images } = draft.state;
  const finishedCount = images.filter((image) => getImageActivity(image) === undefined).length;
  return (
    <>
      <ScrollArea>
        {draft.isReading && (
          <HeroCard color="shield">
            <Text role="heading" variant="title" aria-live="polite">
              {t('scans.images.progress', { position: finishedCount + 1, total: images.length })}
            </Text>
            <ProgressBar fraction={finishedCount / images.length} color="shield" />
            <Text variant="caption" color="textSecondary">
              {t('scans.images.progressHint')}
            </Text>
          </HeroCard>
        )}
        <ImageSection title={t('scans.images.title')} draft={draft} images={images} />
      </ScrollArea>
      <Footer>
        {!draft.isReading && draft.freeImageCount > 0 && (
          <Button label={t('scans.pick.addMore')} isDisabled={!picker.canPick} onPress={picker.pickImages} />
        )}
        <FooterNote />
      </Footer>
    </>
  );
});
