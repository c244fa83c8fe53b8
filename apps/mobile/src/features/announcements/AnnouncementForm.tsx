import { editAnnouncement, postAnnouncement } from '@alliance/core/announcements/announcementCommands';
import { AnnouncementTextSchema, MAX_ANNOUNCEMENT_LENGTH, MAX_PINNED_COUNT } from '@alliance/core/announcements/limits';
import { announcements, type Announcement } from '@alliance/core/announcements/tables';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Pin from 'lucide-react-native/icons/pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { spacing } from '../../ui/theme.ts';
import { CharacterCounter } from '../briefings/CharacterCounter.tsx';
import { useLengthLimit } from '../briefings/useLengthLimit.ts';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

const AnnouncementFormSchema = v.object({ text: AnnouncementTextSchema });

export function EditAnnouncementScreen(): ReactElement {
  const { view } = useAlliance();
  const { announcementId } = useLocalSearchParams<{ announcementId: string }>();
  // Read once, so that a deletion by another officer does not remove the form and its text.
  const [original] = useState(() => view.get(announcements, { id: announcementId }));
  if (!original)
    return <NotFoundScreen title={t('announcements.goneTitle')} message={t('announcements.goneMessage')} />;
  return <AnnouncementForm original={original} />;
}

/** Edits `original` while it exists, and otherwise posts a new announcement. */
export const AnnouncementForm = observer(function AnnouncementForm({
  original,
}: {
  readonly original?: Announcement;
}): ReactElement {
  const alliance = useAlliance();
  const copyText = useCopyText();
  const limitLength = useLengthLimit(MAX_ANNOUNCEMENT_LENGTH);
  const [isPinned, setIsPinned] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(AnnouncementFormSchema),
    defaultValues: { text: original?.text ?? '' },
  });
  const { field } = useController({ control, name: 'text' });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const stored = original && alliance.view.get(announcements, original);
  const canPin = alliance.view.list(announcements).filter((other) => other.isPinned).length < MAX_PINNED_COUNT;

  const saveAnnouncement = handleSubmit(async ({ text }) => {
    const isTaken = stored
      ? await alliance.submit(editAnnouncement, { announcementId: stored.id, text })
      : await alliance.submit(postAnnouncement, {
          announcementId: alliance.createId(),
          text,
          isPinned: isPinned && canPin,
        });
    if (isTaken) leaveScreen(goBack);
  });

  return (
    <Screen
      header={<StackHeader title={stored ? t('announcements.edit') : t('announcements.new')} />}
      footer={<Button label={stored ? t('common.save') : t('announcements.post')} onPress={saveAnnouncement} />}
    >
      {original && !stored && (
        <Banner icon={TriangleAlert} color="accent" message={t('announcements.deletedWhileEditing')} />
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('announcements.label')}
        placeholder={t('announcements.placeholder')}
        onChangeText={(editedText) => field.onChange(limitLength(field.value, editedText))}
        multiline
        autoFocus
        style={styles.input}
      />
      <Row justify="space-between" wraps style={styles.counterRow}>
        <CharacterCounter text={field.value} />
        <Button
          label={t('announcements.copy')}
          icon={Copy}
          variant="secondary"
          isSmall
          isDisabled={field.value === ''}
          onPress={() => copyText(field.value)}
        />
      </Row>
      {!stored && (
        <RowGroup>
          <SwitchRow
            title={t('announcements.pin')}
            subtitle={canPin ? t('announcements.pinDetail') : t('announcements.pinsFull', { limit: MAX_PINNED_COUNT })}
            leading={<IconTile icon={Pin} />}
            value={isPinned && canPin}
            isDisabled={!canPin}
            onChange={setIsPinned}
          />
        </RowGroup>
      )}
      <Footnote>{stored ? t('announcements.editHint') : t('announcements.postHint')}</Footnote>
    </Screen>
  );
});

const styles = StyleSheet.create({
  input: { minHeight: 190, maxHeight: 260 },
  counterRow: { paddingLeft: spacing.tiny, marginTop: -spacing.small },
});
