import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  WorkbookSchema,
  type Sheet,
  type SpreadsheetUpload,
} from '@alliance/core/imports/sheet';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { Refusal } from '@alliance/core/records/refusal';
import { t } from 'i18next';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/theme.ts';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';

/** Covers the upload of the largest file on a slow connection. */
const UPLOAD_TIMEOUT_MILLISECONDS = 90_000;

interface SourceStepProps {
  readonly text: string;
  readonly onTextChange: (text: string) => void;
  readonly onRead: (sheets: readonly Sheet[]) => void;
}

export const SourceStep = observer(function SourceStep({ text, onTextChange, onRead }: SourceStepProps): ReactElement {
  const alliance = useAlliance();
  const { pickFile, readClipboardText, showToast } = useServices();
  const { errorMessage, runRequest } = useRequest();

  async function uploadSpreadsheet(upload: SpreadsheetUpload): Promise<void> {
    const { sheets } = await alliance.api.request({
      method: 'POST',
      path: `/alliances/${alliance.id}/spreadsheets`,
      body: upload,
      reply: WorkbookSchema,
      timeoutMilliseconds: UPLOAD_TIMEOUT_MILLISECONDS,
    });
    onRead(sheets);
  }

  async function uploadPickedFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new Refusal('sheetTooLarge', { limit: MAX_FILE_MEGABYTES });
    }
    await uploadSpreadsheet({ fileName: file.name, contentBase64: await file.readBase64() });
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await readClipboardText();
    if (clipboardText.trim() === '') showToast({ kind: 'info', title: t('imports.source.clipboardEmpty') });
    else onTextChange(clipboardText);
  }

  return (
    <>
      <ScrollArea>
        <HeroCard color="shield">
          <Column gap={spacing.tiny}>
            <Text variant="label" color="shield">
              {t('imports.source.overline')}
            </Text>
            <Text variant="heading">{t('imports.source.heading')}</Text>
            <Text color="textSecondary">{t('imports.source.message')}</Text>
          </Column>
          <Button
            label={t('imports.source.chooseFile')}
            icon={FileSpreadsheet}
            variant="secondary"
            isDisabled={alliance.isOffline}
            onPress={() => runRequest(uploadPickedFile)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('imports.source.fileDetail', { megabytes: MAX_FILE_MEGABYTES, rowCount: formatAmount(MAX_ROW_COUNT) })}
          </Text>
        </HeroCard>
        <TextField
          label={t('imports.source.textLabel')}
          placeholder={t('imports.source.placeholder')}
          value={text}
          onChangeText={onTextChange}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.text}
        />
      </ScrollArea>
      <Footer>
        <ErrorBanner message={errorMessage} />
        {alliance.isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
        {text.trim() === '' ? (
          <Button label={t('imports.source.paste')} icon={ClipboardPaste} onPress={() => runRequest(pasteText)} />
        ) : (
          <Button
            label={t('imports.source.next')}
            isDisabled={alliance.isOffline}
            onPress={() => runRequest(() => uploadSpreadsheet({ text }))}
          />
        )}
      </Footer>
    </>
  );
});

const styles = StyleSheet.create({ text: { height: 220 } });
