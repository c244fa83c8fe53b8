import { BoardKindSchema } from '@alliance/core/scans/target';
import { t } from 'i18next';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { getRefusalMessage } from '../../i18n/messages.ts';
import { IconButton } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { colors, MIN_TOUCH_SIZE, radii } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { getImageActivity, type DraftImage, type ScanDraftProps } from './ScanDraft.ts';

/** Another attempt with the same image would give the same refusal. */
const PERMANENT_CODES = new Set(['requestTooLarge', 'scanNoList', 'scanNoOutcome', 'scanNotImage', 'scanTooLarge']);

interface ImageSectionProps extends ScanDraftProps {
  readonly title: string;
  readonly images: readonly DraftImage[];
}

export function ImageSection({ title, draft, images }: ImageSectionProps): ReactElement | null {
  if (images.length === 0) return null;
  return (
    <Section title={title} trailing={images.length}>
      <RowGroup>
        {images.map((image) => (
          <ImageRow key={image.batchId} draft={draft} image={image} />
        ))}
      </RowGroup>
    </Section>
  );
}

function describeImage(image: DraftImage): Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
  const { result, refusal } = image;
  const activity = getImageActivity(image);
  if (activity) return { subtitle: t(`scans.images.${activity}`) };
  if (!result) {
    return { subtitle: refusal ? getRefusalMessage(refusal) : t('scans.images.interrupted'), subtitleColor: 'danger' };
  }
  if (result.outcome) return { subtitle: t('scans.images.outcome'), subtitleColor: 'success' };
  const board = BoardKindSchema.options.find((kind) => result.rows.some(({ label }) => label === kind));
  const parts = [
    t('scans.images.rows', { count: result.rows.length }),
    board && t('scans.images.board', { board: t(`scans.steps.${board}`) }),
  ];
  return { subtitle: parts.filter(Boolean).join(' · '), subtitleColor: 'success' };
}

const ImageRow = observer(function ImageRow(props: ScanDraftProps & { readonly image: DraftImage }): ReactElement {
  const { draft, image } = props;
  const { isOffline } = useAlliance();
  const position = draft.state.images.findIndex(({ batchId }) => batchId === image.batchId) + 1;
  const activity = getImageActivity(image);
  const canRetry = !activity && !image.result && !PERMANENT_CODES.has(image.refusal?.code ?? '');
  const buttons = (
    <>
      {canRetry && (
        <IconButton
          icon={RotateCw}
          label={t('scans.images.retry', { position })}
          isDisabled={isOffline}
          onPress={() => void draft.retryImage(image)}
        />
      )}
      <IconButton icon={X} label={t('scans.images.remove', { position })} onPress={() => draft.removeImage(image)} />
    </>
  );
  // The tile shows through once the system has cleared the picker's temporary file.
  const thumbnail = (
    <View aria-hidden>
      <IconTile icon={ImageIcon} color="textSecondary" size={MIN_TOUCH_SIZE} />
      <Image source={{ uri: image.uri }} resizeMethod="resize" style={[StyleSheet.absoluteFill, styles.thumbnail]} />
    </View>
  );
  return (
    <ListRow
      title={t('scans.images.name', { position })}
      {...describeImage(image)}
      leading={thumbnail}
      action={activity === 'reading' ? <ActivityIndicator color={colors.shield} style={styles.spinner} /> : buttons}
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.tile },
  spinner: { width: MIN_TOUCH_SIZE },
});
