import { WebhookInputSchema } from '@alliance/core/discord/webhookUrl';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';

const STEPS = ['openSettings', 'createWebhook', 'copyUrl'] as const;

interface WebhookFormProps {
  readonly isReplacement: boolean;
  /** Called once the webhook is stored, or when a replacement is cancelled. */
  readonly onClose: () => void;
}

/** The address is a secret, so it is never saved as a draft. */
export const WebhookForm = observer(function WebhookForm({ isReplacement, onClose }: WebhookFormProps): ReactElement {
  const alliance = useAlliance();
  const { readClipboardText, showToast } = useServices();
  const { errorMessage, runRequest } = useRequest();
  const form = useForm({ resolver: valibotResolver(WebhookInputSchema), defaultValues: { url: '' } });

  const connectWebhook = form.handleSubmit(async (body) => {
    const path = `/alliances/${alliance.id}/discord/webhook`;
    if (!(await runRequest(() => alliance.api.request({ method: 'PUT', path, body, reply: v.unknown() })))) return;
    await alliance.refresh();
    showToast({ kind: 'success', title: t('discord.setup.connected') });
    onClose();
  });

  async function pasteUrl(): Promise<void> {
    form.setValue('url', await readClipboardText(), { shouldValidate: true });
  }

  const header = isReplacement ? (
    <StackHeader
      title={t('discord.setup.replaceTitle')}
      leading={<IconButton icon={X} label={t('common.cancel')} onPress={onClose} />}
    />
  ) : (
    <StackHeader title={t('discord.title')} />
  );
  const footer = (
    <>
      {alliance.isOffline ? <Footnote>{t('common.needsConnection')}</Footnote> : <ErrorBanner message={errorMessage} />}
      <Button label={t('discord.setup.connect')} isDisabled={alliance.isOffline} onPress={connectWebhook} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {!isReplacement && <IntroCard />}
      <Card>
        {STEPS.map((step, index) => (
          <Row key={step} gap={spacing.card} align="flex-start">
            <Text variant="number" color="canyon" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.step}>{t(`discord.setup.steps.${step}`)}</Text>
          </Row>
        ))}
      </Card>
      <FormTextField
        control={form.control}
        name="url"
        label={t('discord.setup.url')}
        placeholder={t('discord.setup.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton icon={ClipboardPaste} variant="link" label={t('discord.setup.paste')} onPress={pasteUrl} />
        }
      />
      <Footnote>{t('discord.setup.privacy')}</Footnote>
    </Screen>
  );
});

function IntroCard(): ReactElement {
  return (
    <HeroCard color="canyon">
      <Text variant="label" color="canyon">
        {t('discord.intro.label')}
      </Text>
      <Text variant="title">{t('discord.intro.title')}</Text>
      <Text color="textSecondary">{t('discord.intro.message')}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: spacing.card }, step: { flex: 1, paddingTop: 2 } });
